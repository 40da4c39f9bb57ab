/** @file Drives the simulated phone: network, app state and Bluetooth availability. */

import type { ReactElement } from 'react';

import type { BleAvailability } from '../../src/platform/BleTransport';
import { PanelRow, PanelSection, PanelToggle, type SectionProps } from './PanelControls';

const BLUETOOTH_FAULTS: { label: string; availability: BleAvailability }[] = [
  { label: 'Bluetooth off', availability: 'powered-off' },
  { label: 'Bluetooth denied', availability: 'permission-denied' },
  { label: 'Scan needs location', availability: 'location-off' },
];

export function PhoneSection({ controls, services }: SectionProps): ReactElement {
  const { connectivity, appState } = services.platform;
  const { radio } = controls.simulator;

  return (
    <PanelSection title="Phone">
      <PanelRow>
        <PanelToggle
          label="Offline"
          isOn={!connectivity.getState().isOnline}
          onChange={(isOffline) => controls.setOnline(!isOffline)}
        />
        <PanelToggle
          label="App in background"
          isOn={!appState.getState().isForeground}
          onChange={(isBackground) => controls.setForeground(!isBackground)}
        />
        {BLUETOOTH_FAULTS.map(({ label, availability }) => (
          <PanelToggle
            key={availability}
            label={label}
            isOn={radio.getAvailability() === availability}
            onChange={(isOn) => radio.setAvailability(isOn ? availability : 'ready')}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
