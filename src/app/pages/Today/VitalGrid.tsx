/** @file The four vitals in two columns, or in one when the text is enlarged. */

import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';

import { sizes } from '../../../config/tokens';
import { VITAL_METRICS, type Vital } from '../../../services/today/readiness';
import { Skeleton } from '../../components/Skeleton';
import { useIsRingSyncing } from '../Ring/useRing';
import { VitalTile } from './VitalTile';

const MIN_CELL_WIDTH = 128;

const Grid = styled(XStack, { flexWrap: 'wrap', gap: sizes.cardGap });

function GridCell({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_CELL_WIDTH * fontScale} minWidth="40%">
      {children}
    </YStack>
  );
}

export function VitalGridSkeleton(): ReactElement {
  return (
    <Grid>
      {VITAL_METRICS.map((metric) => (
        <GridCell key={metric}>
          <Skeleton contentHeight={40} />
        </GridCell>
      ))}
    </Grid>
  );
}

export function VitalGrid({ vitals }: { vitals: readonly Vital[] }): ReactElement {
  const isSyncing = useIsRingSyncing();
  if (isSyncing && vitals.every(({ trend }) => trend.values.length === 0))
    return <VitalGridSkeleton />;
  return (
    <Grid>
      {vitals.map((vital) => (
        <GridCell key={vital.metric}>
          <VitalTile vital={vital} />
        </GridCell>
      ))}
    </Grid>
  );
}
