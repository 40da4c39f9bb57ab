/** @file What scrolling and virtualized screens share: the top bar, the footer and keyboard avoidance. */

import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../../config/tokens';
import { BottomBarContext } from './BottomBarContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { BackRow, TopBar } from './TopBar';

export type ScreenFrameProps = ScreenHeaderProps & {
  /** Fixed above the home indicator and the keyboard. */
  footer?: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
};

type ScrollProps = Pick<
  ScrollViewProps,
  | 'onScroll'
  | 'scrollEventThrottle'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
  | 'contentContainerStyle'
>;

type ScrollRef = Parameters<typeof useScrollToTop>[0];

type Props = ScreenFrameProps & {
  scrollRef: ScrollRef;
  children: (header: ReactElement, scrollProps: ScrollProps) => ReactElement;
};

/** A component, because `useScrollToTop` throws in a screen outside the navigator. */
function TabPressScroller({ scrollRef }: { scrollRef: ScrollRef }): null {
  useScrollToTop(scrollRef);
  return null;
}

export function ScreenFrame({
  footer,
  refresh,
  scrollRef,
  children,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isAboveBottomBar = use(BottomBarContext);
  const bottomInset = isAboveTabBar || isAboveBottomBar ? 0 : insets.bottom;

  const scrollProps: ScrollProps = {
    onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingBottom: sizes.screenMargin + (footer ? 0 : bottomInset),
    },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.text}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
        progressViewOffset={insets.top}
      />
    ),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isAboveTabBar && <TabPressScroller scrollRef={scrollRef} />}
      <TopBar scrollOffset={scrollOffset}>
        {!headerProps.isRoot && (
          <BackRow title={headerProps.title} action={headerProps.headerAction} />
        )}
      </TopBar>
      {children(<ScreenHeader {...headerProps} />, scrollProps)}
      {footer ? (
        <YStack
          gap={10}
          paddingHorizontal={sizes.screenMargin}
          paddingTop={10}
          paddingBottom={Math.max(bottomInset, sizes.cardPadding)}
        >
          {footer}
        </YStack>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
