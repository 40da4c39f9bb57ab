/** @file Replaces the app while its data is seeded. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { colors, sizes } from '../../src/config/tokens';

export function SeedingScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <ActivityIndicator color={colors.accent} />
      <Text style={styles.text}>Generating test data…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.cardGap,
    backgroundColor: colors.background,
  },
  text: { color: colors.textSecondary },
});
