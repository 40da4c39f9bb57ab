/** @file A scrolling screen with a sky header. */

import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView } from 'react-native';
import { YStack } from '@tamagui/stacks';

import { sizes } from '../../../config/tokens';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type Props = ScreenFrameProps & {
  children?: ReactNode;
  scrollRef?: RefObject<ComponentRef<typeof ScrollView> | null>;
};

export function Screen({ children, scrollRef, ...frameProps }: Props): ReactElement {
  const defaultRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const ref = scrollRef ?? defaultRef;
  return (
    <ScreenFrame {...frameProps} scrollRef={ref}>
      {(header, scrollProps) => (
        <ScrollView ref={ref} {...scrollProps}>
          {header}
          <YStack flexGrow={1} gap={sizes.cardGap} paddingHorizontal={sizes.screenMargin}>
            {children}
          </YStack>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
