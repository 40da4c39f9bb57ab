/** @file A screen whose content is followed by a virtualized list. */

import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

import { sizes } from '../../../config/tokens';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

const Section = styled(YStack, {
  gap: sizes.cardGap,
  paddingHorizontal: sizes.screenMargin,
  paddingBottom: sizes.cardGap,
});

type Props<Item> = ScreenFrameProps & {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  onEndReached?: () => void;
  /** Shown above the list. */
  children?: ReactNode;
};

export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  onEndReached,
  children,
  ...frameProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  return (
    <ScreenFrame {...frameProps} scrollRef={listRef}>
      {(header, scrollProps) => (
        <FlatList
          ref={listRef}
          {...scrollProps}
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => <Section>{renderItem(item)}</Section>}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <>
              {header}
              {children ? <Section>{children}</Section> : null}
            </>
          }
        />
      )}
    </ScreenFrame>
  );
}
