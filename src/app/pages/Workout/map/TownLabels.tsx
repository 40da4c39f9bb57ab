/** @file The names of the towns in view or, without any, the direction of the nearest one. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';

import { colors, radii } from '../../../../config/tokens';
import type { MapTown } from '../../../../domain/map/basemapTile';
import { getScreenPoint, type Camera, type Size } from '../../../../domain/map/camera';
import {
  findNearestTown,
  layOutTownLabels,
  TOWN_DOT_SIZE,
  type NearestTown,
} from '../../../../domain/map/townLabels';
import type { ProjectedRoute } from '../../../../domain/workout/projectedRoute';
import { estimateLabelWidth } from '../../../components/charts/chartGeometry';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUnitSystem } from '../../../hooks/useProfile';
import { getOverlayBoxes } from './MapOverlays';

function NearestTownLabel({ name, distanceM, bearingDeg }: NearestTown): ReactElement {
  const { value, unit } = useFormatter().formatDistance(distanceM, useUnitSystem());
  return (
    <XStack position="absolute" top={14} left={14} maxWidth="72%" alignItems="center" gap={6}>
      <YStack style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
        <Icon name="arrow-up" color={colors.textSecondary} size={14} />
      </YStack>
      <Text variant="caption" numberOfLines={1} flexShrink={1} maxFontSizeMultiplier={1.2}>
        {`${name} · ${value} ${unit}`}
      </Text>
    </XStack>
  );
}

type Props = { camera: Camera; size: Size; towns: readonly MapTown[]; route: ProjectedRoute };

export function TownLabels({ camera, size, towns, route }: Props): ReactElement | null {
  const routeBoxes = route.samplePoints.map((point) => ({
    ...getScreenPoint(point, camera, size),
    width: 0,
    height: 0,
  }));
  const labels = layOutTownLabels(towns, {
    camera,
    size,
    obstacles: [...getOverlayBoxes(size), ...routeBoxes],
    getTextWidth: (name) => estimateLabelWidth(name) + TOWN_DOT_SIZE,
  });
  if (labels.length === 0) {
    const nearestTown = findNearestTown(towns, camera);
    return nearestTown && <NearestTownLabel {...nearestTown} />;
  }

  return (
    <>
      {labels.map(({ town, box, dotSide }) => (
        <XStack
          key={`${town.x},${town.y},${town.name}`}
          position="absolute"
          style={{ left: box.x, top: box.y, width: box.width, height: box.height }}
          flexDirection={dotSide === 'left' ? 'row' : 'row-reverse'}
          alignItems="center"
          gap={5}
        >
          <YStack
            width={TOWN_DOT_SIZE}
            height={TOWN_DOT_SIZE}
            borderRadius={radii.round}
            backgroundColor={colors.textSecondary}
          />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {town.name}
          </Text>
        </XStack>
      ))}
    </>
  );
}
