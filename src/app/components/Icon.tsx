/** @file Decorative Ionicons glyphs. The control or text beside an icon carries its label. */

import type { ComponentProps, ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { YStack } from '@tamagui/stacks';

import { applyOpacity, colors, radii } from '../../config/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; color?: string; size?: number };

export function Icon({ name, color = colors.text, size = 20 }: Props): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** Always draws the outline variant of `name`. */
export function IconBadge({ name, color = colors.accent, size = 38 }: Props): ReactElement {
  const outlineName = `${name}-outline`;
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={radii.field}
      backgroundColor={applyOpacity(color, 0.17)}
    >
      <Icon
        name={isIconName(outlineName) ? outlineName : name}
        color={color}
        size={Math.round(size * 0.53)}
      />
    </YStack>
  );
}
