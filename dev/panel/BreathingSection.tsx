/** @file Skips through a night of the active breathing study. */

import type { ReactElement } from 'react';

import { skipStudyNight } from '../seed/skipStudyNight';
import { PanelButton, PanelRow, PanelSection, PanelText, type SectionProps } from './PanelControls';

const DISTURBANCE_RATES_PER_HOUR = [2, 9, 25];

export function BreathingSection(props: SectionProps): ReactElement {
  function skipNight(disturbancesPerHour: number): void {
    skipStudyNight(props, disturbancesPerHour).catch((error: unknown) =>
      props.services.platform.logError('skip study night', error),
    );
  }

  return (
    <PanelSection title="Breathing study">
      <PanelRow>
        <PanelText>Skip to the morning after a night with</PanelText>
        {DISTURBANCE_RATES_PER_HOUR.map((rate) => (
          <PanelButton key={rate} label={`${rate} events/h`} onPress={() => skipNight(rate)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
