/** @file A card that explains an empty, offline, denied or failed state and offers the next step. */

import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sizes } from '../../config/tokens';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  icon: IconName;
  iconColor?: string;
  action?: ComponentProps<typeof Button>;
  /** Shown below the message. */
  children?: ReactElement;
};

export function Notice({ title, message, icon, iconColor, action, children }: Props): ReactElement {
  const hasFooter = action !== undefined || children !== undefined;
  // Beside the icon, a message would be a tall column on a narrow screen.
  const isStacked = useSafeAreaFrame().width < sizes.regularScreenWidth && Boolean(message);
  return (
    <Card style={{ gap: 4, paddingTop: 6, paddingBottom: hasFooter ? sizes.cardPadding : 6 }}>
      <ListRow
        title={title}
        subtitle={isStacked ? undefined : message}
        icon={icon}
        iconColor={iconColor}
      />
      {isStacked && (
        <Text variant="secondary" marginTop={-6} marginBottom={10}>
          {message}
        </Text>
      )}
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
