/** @file What scrolling and virtualized screens share: the top bar, the footer and keyboard avoidance. */

import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, skies } from '../../../config/tokens';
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
  sky = 'dawn',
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
      backgroundColor: colors.background,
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
      {/* It continues the sky while iOS overscrolls, as in a pull to refresh. */}
      <View style={[styles.overscrollArea, { backgroundColor: skies[sky].stops[0] }]} />
      <TopBar scrollOffset={scrollOffset}>
        {!headerProps.isRoot && (
          <BackRow title={headerProps.title} action={headerProps.headerAction} />
        )}
      </TopBar>
      {children(<ScreenHeader {...headerProps} sky={sky} />, scrollProps)}
      {footer ? (
        <YStack
          gap={10}
          paddingHorizontal={sizes.screenMargin}
          paddingTop={10}
          paddingBottom={Math.max(bottomInset, sizes.cardPadding)}
          backgroundColor={colors.background}
        >
          {footer}
        </YStack>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overscrollArea: { position: 'absolute', top: 0, left: 0, right: 0, height: '40%' },
});
