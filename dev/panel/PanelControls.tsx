/** @file The components from which the panel's sections are composed. */

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Services } from '../../src/services/createServices';
import type { DevControls } from '../createDevPlatform';
import { panelColors } from './panelTheme';

/** A section reads current values while it renders. The panel renders it again at a fixed interval. */
export type SectionProps = { controls: DevControls; services: Services };

type ButtonProps = { label: string; isSelected?: boolean; onPress: () => void };
type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

export function PanelButton({ label, isSelected, onPress }: ButtonProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.buttonLabel, isSelected && styles.selectedButtonLabel]}>{label}</Text>
    </Pressable>
  );
}

export function PanelToggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return <PanelButton label={label} isSelected={isOn} onPress={() => onChange(!isOn)} />;
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 16, borderTopWidth: 1, borderColor: panelColors.control },
  title: { fontSize: 14, fontWeight: '700', color: panelColors.text },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { fontSize: 13, lineHeight: 18, color: panelColors.textSecondary },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: panelColors.control,
  },
  selectedButton: { backgroundColor: panelColors.selected },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { fontSize: 13, color: panelColors.text },
  selectedButtonLabel: { color: panelColors.page },
});
