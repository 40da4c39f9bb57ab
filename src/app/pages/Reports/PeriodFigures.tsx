/** @file The labelled figures of an earlier and a later period, side by side unless the text is large. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';

import { Quantity, type Stat } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';

type Props = { before: Stat; after: Stat };

export function PeriodFigures({ before, after }: Props): ReactElement {
  const isStacked = useHasLargeText();
  const Container = isStacked ? YStack : XStack;
  const alignItems = isStacked ? 'flex-start' : 'flex-end';
  return (
    <Container justifyContent="space-between" alignItems={alignItems} gap={8}>
      <View accessible style={{ flexShrink: 1 }}>
        <Quantity value={before.value} unit={before.unit} variant="bodyStrong" />
        <Text variant="caption">{before.label}</Text>
      </View>
      <View accessible style={{ flexShrink: 1, alignItems }}>
        <Quantity value={after.value} unit={after.unit} />
        <Text variant="caption">{after.label}</Text>
      </View>
    </Container>
  );
}
