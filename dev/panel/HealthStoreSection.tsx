/** @file Drives the fake health store: availability, permissions, failures and other apps' records. */

import type { ReactElement } from 'react';

import { EXPORT_TYPES } from '../../src/domain/healthStore/dataTypes';
import { addDays } from '../../src/domain/time/localDate';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import { getToday } from '../../src/utils/today';
import type { DevControls } from '../createDevPlatform';
import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelText,
  PanelToggle,
  type SectionProps,
} from './PanelControls';

const AVAILABILITIES = ['available', 'updateRequired', 'unavailable'] as const;
const PERIOD_STARTS_DAYS_AGO = [235, 206, 63, 34, 7];

/** On a phone these changes happen in another app, so the app leaves the foreground meanwhile. */
function changeStore(
  controls: DevControls,
  changes: Partial<DevControls['healthStore']['state']>,
): void {
  controls.setForeground(false);
  Object.assign(controls.healthStore.state, changes);
  controls.setForeground(true);
}

function addOtherAppRecords(controls: DevControls): void {
  const ts = controls.clock.getNow() - MS_PER_HOUR;
  const today = getToday(controls.clock);
  changeStore(controls, {
    bodyMeasurements: { height: [{ ts, value: 171 }], weight: [{ ts, value: 63.4 }] },
    periodRecords: PERIOD_STARTS_DAYS_AGO.map((daysAgo) => ({
      from: addDays(today, -daysAgo),
      to: addDays(today, 4 - daysAgo),
      flow: 'unspecified',
    })),
  });
}

export function HealthStoreSection({ controls }: SectionProps): ReactElement {
  const { state, listRecords } = controls.healthStore;
  const recordCounts = EXPORT_TYPES.map((type) => `${type} ${listRecords(type).length}`);

  return (
    <PanelSection title="Health store">
      <PanelRow>
        {AVAILABILITIES.map((availability) => (
          <PanelButton
            key={availability}
            label={availability}
            isSelected={availability === state.availability}
            onPress={() => changeStore(controls, { availability })}
          />
        ))}
      </PanelRow>
      <PanelRow>
        <PanelToggle
          label="Deny requests"
          isOn={!state.grantsRequests}
          onChange={(isOn) => changeStore(controls, { grantsRequests: !isOn })}
        />
        <PanelToggle
          label="Rate limited"
          isOn={state.isBusy}
          onChange={(isBusy) => changeStore(controls, { isBusy })}
        />
        <PanelButton
          label="Revoke permissions"
          onPress={() => changeStore(controls, { grantedTypes: [] })}
        />
        <PanelButton
          label="Add periods, height and weight"
          onPress={() => addOtherAppRecords(controls)}
        />
      </PanelRow>
      <PanelText>Requested: {state.requestedTypes.join(', ') || 'nothing'}</PanelText>
      <PanelText>Exported: {recordCounts.join(', ')}</PanelText>
    </PanelSection>
  );
}
