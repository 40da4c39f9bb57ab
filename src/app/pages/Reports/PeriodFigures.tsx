/** @file The labelled figures of an earlier and a later period, side by side. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack } from '@tamagui/stacks';

import { Quantity, type Stat } from '../../components/Quantity';
import { Text } from '../../components/Text';

type Props = { before: Stat; after: Stat };

export function PeriodFigures({ before, after }: Props): ReactElement {
  return (
    <XStack justifyContent="space-between" alignItems="flex-end" gap={8}>
      <View accessible style={{ flexShrink: 1 }}>
        <Quantity value={before.value} unit={before.unit} variant="bodyStrong" />
        <Text variant="caption">{before.label}</Text>
      </View>
      <View accessible style={{ flexShrink: 1, alignItems: 'flex-end' }}>
        <Quantity value={after.value} unit={after.unit} />
        <Text variant="caption" textAlign="right">
          {after.label}
        </Text>
      </View>
    </XStack>
  );
}
