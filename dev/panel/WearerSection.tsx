/** @file Shows what the simulated wearer is doing, and overrides the next hour. */

import type { ReactElement } from 'react';

import { MS_PER_HOUR } from '../../src/domain/time/units';
import { PanelButton, PanelRow, PanelSection, PanelText, type SectionProps } from './PanelControls';

const SCENARIOS = [
  { label: '130 bpm at rest', values: { heartRate: 130, stepsPerMinute: 0, isWorn: true } },
  { label: '36 bpm at rest', values: { heartRate: 36, stepsPerMinute: 0, isWorn: true } },
  { label: 'No steps', values: { stepsPerMinute: 0, isWorn: true } },
  { label: 'Ring not worn', values: { isWorn: false } },
];

export function WearerSection({ controls: { clock, simulator } }: SectionProps): ReactElement {
  const { heartRate, sleepStage, stepsPerMinute, isWorn } = simulator.wearer.getState(
    clock.getNow(),
  );
  const status = [
    sleepStage ? `In bed (${sleepStage})` : 'Awake',
    `${Math.round(heartRate)} bpm`,
    `${stepsPerMinute} steps/min`,
    isWorn ? 'ring worn' : 'ring not worn',
  ];

  function overrideNextHour(values: (typeof SCENARIOS)[number]['values']): void {
    const start = clock.getNow();
    simulator.wearer.override({ start, end: start + MS_PER_HOUR, ...values });
  }

  return (
    <PanelSection title="Wearer">
      <PanelText>{status.join(' · ')}</PanelText>
      <PanelRow>
        <PanelText>Next hour</PanelText>
        {SCENARIOS.map(({ label, values }) => (
          <PanelButton key={label} label={label} onPress={() => overrideNextHour(values)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
