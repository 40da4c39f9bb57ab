/** @file The scrolling top of a screen: the sky, a root screen's large title, and the hero content. */

import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, typography, type SkyName } from '../../../config/tokens';
import { Sky } from '../sky/Sky';
import { Text } from '../Text';
import { TOP_BAR_HEIGHT } from './TopBar';

/** The space under the title and hero in which the hills, and the brand ring if present, show. */
const BOTTOM_SPACE = { plain: 112, hero: 46, brandRing: 240, compactBrandRing: 212 };

/** Makes a title as tall as an action, so that it keeps its position without one. */
const TITLE_PADDING = (sizes.touchTarget - typography.title.lineHeight) / 2;

export type ScreenHeaderProps = {
  title?: string;
  sky?: SkyName;
  /** A root screen has a large title. Any other screen has a fixed bar with a back button. */
  isRoot?: boolean;
  headerAction?: ReactNode;
  /** Centred over the sky; usually a `Dial`. */
  hero?: ReactNode;
  /** Large text directly on the sky, above the hills. */
  skyText?: ReactNode;
  /** The illustration of an empty or introductory state. */
  hasBrandRing?: boolean;
};

export function ScreenHeader({
  title,
  sky,
  isRoot,
  headerAction,
  hero,
  skyText,
  hasBrandRing = false,
}: ScreenHeaderProps & { sky: SkyName }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  // A hero's small text needs the full space to keep its contrast above the ring's glow.
  const isCompact = width < sizes.regularScreenWidth && !hero;
  const ringSpace = BOTTOM_SPACE[isCompact ? 'compactBrandRing' : 'brandRing'];
  const bottomSpace = hasBrandRing ? ringSpace : BOTTOM_SPACE[hero ? 'hero' : 'plain'];
  const [height, setHeight] = useState(insets.top + TOP_BAR_HEIGHT + bottomSpace);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      style={{ paddingTop: insets.top + (isRoot ? 12 : TOP_BAR_HEIGHT) }}
    >
      <Sky
        name={sky}
        width={width}
        height={height}
        hasGlow={hasBrandRing || Boolean(hero)}
        hasBrandRing={hasBrandRing}
      />
      {isRoot && title !== undefined && (
        <YStack gap={4} paddingHorizontal={sizes.screenMargin}>
          {/* An action that does not fit beside the title moves above it. */}
          <XStack alignItems="center" flexWrap="wrap-reverse" columnGap={8}>
            <Text role="heading" variant="title" flexShrink={1} paddingVertical={TITLE_PADDING}>
              {title}
            </Text>
            {headerAction ? (
              <XStack maxWidth="62%" marginLeft="auto">
                {headerAction}
              </XStack>
            ) : null}
          </XStack>
          <YStack
            width={44}
            height={4}
            borderRadius={radii.round}
            backgroundColor={colors.accent}
          />
        </YStack>
      )}
      {skyText}
      {hero ? (
        <YStack
          alignItems="center"
          gap={16}
          paddingTop={title === undefined ? 0 : 22}
          paddingHorizontal={sizes.screenMargin}
        >
          {hero}
        </YStack>
      ) : null}
      <YStack height={bottomSpace} />
    </View>
  );
}
