/** @file Whether a bar under the screen already covers the bottom safe area. */

import { createContext } from 'react';

export const BottomBarContext = createContext(false);
