/** @file The panel's sizes and colours, which are neutral so that it is not mistaken for the app. */

export const PANEL_WIDTH = 420;
export const MIN_DOCKED_WINDOW_WIDTH = 860;

export const panelColors = {
  page: '#0D0E12',
  background: '#17191F',
  control: '#2C303A',
  selected: '#DDE3F0',
  text: '#F2F4F8',
  textSecondary: '#A6ADBB',
} as const;
