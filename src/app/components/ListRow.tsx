/** @file A row with an icon, text and an accessory, and the card that groups such rows. */

import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { XStack, YStack } from '@tamagui/stacks';

import { colors } from '../../config/tokens';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Card } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowContent = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
};

type Props = ListRowContent & {
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  onPress,
  isDisabled,
}: Props): ReactElement {
  // Enlarged text takes the icon's width, so that long words stay on one line.
  const hasLargeText = useHasLargeText();
  const row = (
    <XStack alignItems="center" gap={12} minHeight={62} paddingVertical={10}>
      {icon && !hasLargeText && <IconBadge name={icon} color={iconColor} />}
      <YStack flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </YStack>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" color={colors.textSecondary} />
      ) : (
        trailing
      )}
    </XStack>
  );
  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {row}
    </Touchable>
  ) : (
    row
  );
}

export function Divider(): ReactElement {
  return <YStack height={1} backgroundColor={colors.divider} />;
}

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ gap: 0, paddingVertical: 4 }}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
