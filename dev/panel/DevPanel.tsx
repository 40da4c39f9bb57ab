/** @file The panel that drives the stand-ins: docked in a wide window, behind a handle in a narrow one. */

import { useEffect, useReducer, useState, type ComponentType, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { PanelButton, type SectionProps } from './PanelControls';
import { MIN_DOCKED_WINDOW_WIDTH, PANEL_WIDTH, panelColors } from './panelTheme';

type Props = SectionProps & { sections: readonly ComponentType<SectionProps>[] };

/** The stand-ins emit no change events, and the clock changes continuously. */
const REFRESH_INTERVAL_MS = 250;

function SectionList({ sections, ...sectionProps }: Props): ReactElement {
  const [, refreshSections] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refreshSections, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <ScrollView>
      {sections.map((Section, index) => (
        <Section key={index} {...sectionProps} />
      ))}
    </ScrollView>
  );
}

export function DevPanel(props: Props): ReactElement {
  const isDocked = useWindowDimensions().width >= MIN_DOCKED_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  if (!isDocked && !isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.title}>‹</Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>Simulator</Text>
        {!isDocked && <PanelButton label="Close panel" onPress={() => setIsOpen(false)} />}
      </View>
      <SectionList {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: panelColors.control,
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    maxWidth: '100%',
    backgroundColor: panelColors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
  title: { fontSize: 18, fontWeight: '700', color: panelColors.text },
});
