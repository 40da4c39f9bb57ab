/** @file Drives the simulated location: permission, route, speed and signal. */

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelText,
  PanelToggle,
  type SectionProps,
} from './PanelControls';

const ACCESS_OPTIONS = ['undetermined', 'precise', 'approximate', 'denied', 'disabled'] as const;
const ROUTE_NAMES = ['coast', 'inland', 'hills'] as const;
const SPEEDS_MPS = { Stand: 0, Walk: 1.4, Run: 3, Ride: 7 };
const ACCURACIES_M = { good: 5, weak: 65 };

export function LocationSection({ controls }: SectionProps): ReactElement {
  const { settings } = controls.location;
  const current = useStore(settings);

  return (
    <PanelSection title="Location">
      <PanelText>The access applies at the next workout or return to the foreground.</PanelText>
      <PanelRow>
        {ACCESS_OPTIONS.map((access) => (
          <PanelButton
            key={access}
            label={access}
            isSelected={access === current.access}
            onPress={() => settings.setState({ access })}
          />
        ))}
      </PanelRow>
      <PanelRow>
        {ROUTE_NAMES.map((routeName) => (
          <PanelButton
            key={routeName}
            label={`Route: ${routeName}`}
            isSelected={routeName === current.routeName}
            onPress={() => settings.setState({ routeName })}
          />
        ))}
      </PanelRow>
      <PanelRow>
        {Object.entries(SPEEDS_MPS).map(([label, speedMps]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={speedMps === current.speedMps}
            onPress={() => settings.setState({ speedMps })}
          />
        ))}
        <PanelToggle
          label="Weak GPS"
          isOn={current.accuracyM === ACCURACIES_M.weak}
          onChange={(isWeak) =>
            settings.setState({ accuracyM: ACCURACIES_M[isWeak ? 'weak' : 'good'] })
          }
        />
      </PanelRow>
    </PanelSection>
  );
}
