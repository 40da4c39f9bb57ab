/** @file The formatter of the selected language. */

import { useStore } from 'zustand';

import type { Formatter } from '../../services/language/formatter';
import { useServices } from '../context/ServicesContext';

export function useFormatter(): Formatter {
  return useStore(useServices().language.state, (state) => state.formatter);
}
