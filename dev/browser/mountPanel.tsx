/** @file Mounts the panel outside the app and, in a wide window, limits the app to a phone-sized frame. */

import { createRoot } from 'react-dom/client';

import { DevPanel } from '../panel/DevPanel';
import type { SectionProps } from '../panel/PanelControls';
import { PANEL_SECTIONS } from '../panel/panelSections';
import { MIN_DOCKED_WINDOW_WIDTH, PANEL_WIDTH, panelColors } from '../panel/panelTheme';
import { BrowserSection } from './BrowserSection';

const PHONE = { width: 390, height: 844 };
const PANEL_ROOT_ID = 'dev-panel';

// The body is the frame because modals are appended to it. Containment confines their fixed position.
const STYLE_SHEET = `
  #${PANEL_ROOT_ID} { position: fixed; inset: 0; z-index: 10000; pointer-events: none; }
  #${PANEL_ROOT_ID} > * { pointer-events: auto; }
  @media (min-width: ${MIN_DOCKED_WINDOW_WIDTH}px) {
    html {
      width: ${PHONE.width}px;
      height: min(${PHONE.height}px, 100vh - 32px);
      margin-top: max(16px, (100vh - ${PHONE.height}px) / 2);
      margin-left: calc((100vw - ${PANEL_WIDTH + PHONE.width}px) / 2);
      background: ${panelColors.page};
    }
    body { contain: paint; border-radius: 28px; box-shadow: 0 0 0 6px ${panelColors.control}; }
  }`;

export function mountPanel(props: SectionProps): void {
  const style = document.createElement('style');
  style.textContent = STYLE_SHEET;
  document.head.append(style);

  const container = document.createElement('aside');
  container.id = PANEL_ROOT_ID;
  document.documentElement.append(container);

  createRoot(container).render(
    <DevPanel {...props} sections={[...PANEL_SECTIONS, BrowserSection]} />,
  );
}
