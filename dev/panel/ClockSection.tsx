/** @file Advances the simulated clock and changes its time zone. */

import type { ReactElement } from 'react';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { PanelButton, PanelRow, PanelSection, PanelText, type SectionProps } from './PanelControls';

const INCREMENTS = [
  { label: '+5 min', durationMs: 5 * MS_PER_MINUTE },
  { label: '+1 h', durationMs: MS_PER_HOUR },
  { label: '+8 h', durationMs: 8 * MS_PER_HOUR },
  { label: '+1 day', durationMs: MS_PER_DAY },
  { label: '+10 days', durationMs: 10 * MS_PER_DAY },
];

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const TIME_ZONES = [
  ...new Set([SYSTEM_TIME_ZONE, 'America/New_York', 'Europe/Madrid', 'Asia/Shanghai']),
];

export function ClockSection({ controls: { clock } }: SectionProps): ReactElement {
  const time = new Date(clock.getNow()).toLocaleString('en-GB', {
    dateStyle: 'full',
    timeStyle: 'medium',
    timeZone: clock.getTimeZone(),
  });

  return (
    <PanelSection title="Clock">
      <PanelText>{time}</PanelText>
      <PanelRow>
        {INCREMENTS.map(({ label, durationMs }) => (
          <PanelButton key={label} label={label} onPress={() => void clock.advance(durationMs)} />
        ))}
      </PanelRow>
      <PanelRow>
        {TIME_ZONES.map((timeZone) => (
          <PanelButton
            key={timeZone}
            label={timeZone}
            isSelected={timeZone === clock.getTimeZone()}
            onPress={() => clock.setTimeZone(timeZone)}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
