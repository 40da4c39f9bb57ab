/** @file Lists the errors that the app logged most recently. */

import type { ReactElement } from 'react';

import { PanelSection, PanelText, type SectionProps } from './PanelControls';

const MAX_ERROR_COUNT = 5;

export function ErrorSection({ controls }: SectionProps): ReactElement {
  const { loggedErrors } = controls.calls;
  return (
    <PanelSection title={`Logged errors (${loggedErrors.length})`}>
      {loggedErrors.slice(-MAX_ERROR_COUNT).map(({ operation, error }, index) => (
        <PanelText key={index}>{`${operation}: ${String(error)}`}</PanelText>
      ))}
    </PanelSection>
  );
}
