/** @file Buttons of equal width, side by side, or stacked when the text is enlarged. */

import { Children, type ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';

import { sizes } from '../../config/tokens';
import { useHasLargeText } from '../hooks/useHasLargeText';

export function ButtonRow({ children }: { children: ReactElement[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <YStack gap={sizes.cardGap}>{children}</YStack>;

  return (
    <XStack gap={sizes.cardGap}>
      {Children.map(children, (button) => (
        <YStack flexGrow={1} flexBasis={0}>
          {button}
        </YStack>
      ))}
    </XStack>
  );
}
