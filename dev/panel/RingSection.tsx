/** @file Drives the simulated ring: its link, skin contact and battery. */

import type { ReactElement } from 'react';

import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelText,
  PanelToggle,
  type SectionProps,
} from './PanelControls';

const BATTERY_PERCENTS = [10, 40, 100];

export function RingSection({ controls, services }: SectionProps): ReactElement {
  const { name, radio, ring } = controls.simulator;
  const { userServices } = services.session.getState();
  const battery = ring.getBattery();

  return (
    <PanelSection title="Ring">
      <PanelText>{`${name} · ${radio.isConnected() ? 'connected' : 'not connected'} · ${battery.percent}%`}</PanelText>
      <PanelRow>
        {/* react-native-web does not implement pull to refresh. */}
        {userServices && <PanelButton label="Sync" onPress={() => void userServices.ring.sync()} />}
        <PanelButton label="Drop link" onPress={radio.dropLink} />
        <PanelToggle
          label="Out of range"
          isOn={!radio.isInRange()}
          onChange={(isOutOfRange) => radio.setInRange(!isOutOfRange)}
        />
        <PanelToggle
          label="Poor contact"
          isOn={ring.getState().hasPoorContact}
          onChange={ring.setPoorContact}
        />
        {!userServices?.ring.state.getState().ring && (
          <PanelButton label="Make factory-new" onPress={ring.resetToFactory} />
        )}
      </PanelRow>
      <PanelRow>
        <PanelText>Battery</PanelText>
        {BATTERY_PERCENTS.map((percent) => (
          <PanelButton
            key={percent}
            label={`${percent}%`}
            onPress={() => ring.setBattery({ percent })}
          />
        ))}
        <PanelToggle
          label="Charging"
          isOn={battery.isCharging}
          onChange={(isCharging) => ring.setBattery({ isCharging })}
        />
      </PanelRow>
    </PanelSection>
  );
}
