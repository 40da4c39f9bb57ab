/** @file A scrolling screen with a sky header. */

import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { YStack } from '@tamagui/stacks';

import { sizes } from '../../../config/tokens';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type Props = ScreenFrameProps & {
  children?: ReactNode;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
};

export function Screen({ children, scrollRef, ...frameProps }: Props): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      {(header, scrollProps) => (
        <ScrollView ref={scrollRef} {...scrollProps}>
          {header}
          <YStack flexGrow={1} gap={sizes.cardGap} paddingHorizontal={sizes.screenMargin}>
            {children}
          </YStack>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
