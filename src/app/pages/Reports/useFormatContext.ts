/** @file The language and unit system in which reports are formatted. */

import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useUnitSystem } from '../../hooks/useProfile';
import type { FormatContext } from './reportFormat';

export function useFormatContext(): FormatContext {
  return { t: useTranslation().t, formatter: useFormatter(), unitSystem: useUnitSystem() };
}
