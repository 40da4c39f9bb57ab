/** @file The three bands, with a marker at the study's rate. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity, colors, MAX_COMPACT_FONT_SCALE, radii } from '../../../config/tokens';
import { getBreathingBand, getPositionInBand } from '../../../domain/breathing/breathingBand';
import { BREATHING_BANDS } from '../../../domain/breathing/breathingStudy';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAnimatedProgress } from '../../components/useAnimatedProgress';
import { BAND_COLORS } from './bandColors';

const BAR_HEIGHT = 8;
const MARKER_SIZE = 18;

type Props = { eventsPerHour: number };

export function BandScaleCard({ eventsPerHour }: Props): ReactElement {
  const { t } = useTranslation();
  const activeBand = getBreathingBand(eventsPerHour);
  const position = useAnimatedProgress(getPositionInBand(eventsPerHour));
  const markerStyle = useAnimatedStyle(() => ({ left: `${position.get() * 100}%` }));
  const label = t('breathing.result.scaleLabel', {
    band: t(`breathing.bands.${activeBand}.name`),
    range: t(`breathing.bands.${activeBand}.range`),
  });

  return (
    <Card>
      <View accessible role="img" aria-label={label} style={styles.scale}>
        {BREATHING_BANDS.map((band) => {
          const isActive = band === activeBand;
          const backgroundColor = applyOpacity(BAND_COLORS[band], isActive ? 1 : 0.5);
          return (
            <View key={band} style={styles.band}>
              <View style={[styles.bar, { backgroundColor }]}>
                {isActive && <Animated.View style={[styles.marker, markerStyle]} />}
              </View>
              <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {t(`breathing.bands.${band}.name`)}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {t(`breathing.bands.${band}.range`)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 4 },
  band: { flex: 1, gap: 2 },
  bar: {
    justifyContent: 'center',
    height: BAR_HEIGHT,
    marginBottom: 10,
    paddingRight: MARKER_SIZE,
    borderRadius: radii.round,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
