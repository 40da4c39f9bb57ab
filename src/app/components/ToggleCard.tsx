/** @file A card with a switch, its explanation and any fields that belong to it. */

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';

import { Card } from './Card';
import { Text } from './Text';
import { ToggleRow } from './ToggleRow';

type Props = ComponentProps<typeof ToggleRow> & { children?: ReactNode };

export function ToggleCard({ subtitle, children, ...toggleProps }: Props): ReactElement {
  return (
    <Card style={{ paddingTop: 4 }}>
      <YStack>
        <ToggleRow {...toggleProps} />
        <Text variant="secondary">{subtitle}</Text>
      </YStack>
      {children}
    </Card>
  );
}
