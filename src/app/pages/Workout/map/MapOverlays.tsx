/** @file What lies fixed over the map: zoom buttons, the scale bar, the north mark and the attribution. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, radii, sizes } from '../../../../config/tokens';
import {
  getScaleBar,
  MAX_SCALE,
  MIN_SCALE,
  type Camera,
  type Size,
} from '../../../../domain/map/camera';
import type { Box } from '../../../../domain/map/townLabels';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUnitSystem } from '../../../hooks/useProfile';
import type { MapCamera } from './useMapCamera';

const ZOOM_STEP = 2;
const FOOTER_HEIGHT = 38;
const BUTTON_COUNT = 3;

/** The areas that town labels must leave free. */
export function getOverlayBoxes({ width, height }: Size): Box[] {
  return [
    {
      x: width - sizes.touchTarget,
      y: 0,
      width: sizes.touchTarget,
      height: BUTTON_COUNT * sizes.touchTarget,
    },
    { x: 0, y: height - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT },
  ];
}

type MapButtonProps = { label: string; icon: IconName; isDisabled?: boolean; onPress: () => void };

function MapButton({ label, icon, isDisabled, onPress }: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      <YStack
        padding={7}
        borderRadius={radii.field}
        borderWidth={1}
        borderColor={colors.border}
        backgroundColor={colors.dial}
      >
        <Icon name={icon} size={18} />
      </YStack>
    </Touchable>
  );
}

export function MapControls({ camera, isFitted, zoomBy, resetCamera }: MapCamera): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack position="absolute" top={4} right={4}>
      <MapButton
        label={t('workout.map.zoomIn')}
        icon="add"
        isDisabled={camera.scale >= MAX_SCALE}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <MapButton
        label={t('workout.map.zoomOut')}
        icon="remove"
        isDisabled={camera.scale <= MIN_SCALE}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      {!isFitted && (
        <MapButton label={t('workout.map.fit')} icon="scan-outline" onPress={resetCamera} />
      )}
    </YStack>
  );
}

export function MapFooter({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const unitSystem = useUnitSystem();
  const { lengthPx, value, unit } = getScaleBar(camera, unitSystem);
  const unitName =
    unit === 'large'
      ? t(`common.units.distance.${unitSystem}`)
      : t(`workout.units.shortDistance.${unitSystem}`);

  return (
    <View style={styles.footer}>
      <YStack>
        <Text
          variant="caption"
          maxFontSizeMultiplier={1}
        >{`${formatNumber(value)} ${unitName}`}</Text>
        <View style={[styles.scaleBar, { width: lengthPx }]} />
      </YStack>
      <YStack alignItems="flex-end">
        <XStack aria-hidden alignItems="center" gap={2}>
          <Icon name="caret-up" color={colors.textSecondary} size={11} />
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {t('workout.map.north')}
          </Text>
        </XStack>
        <Text variant="caption" fontSize={10} lineHeight={12} maxFontSizeMultiplier={1}>
          {t('workout.map.attribution')}
        </Text>
      </YStack>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
});
