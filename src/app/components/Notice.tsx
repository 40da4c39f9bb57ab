/** @file A card that explains an empty, offline, denied or failed state and offers the next step. */

import type { ReactElement } from 'react';

import { sizes } from '../../config/tokens';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  message?: string;
  icon: IconName;
  iconColor?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  /** Shown below the message. */
  children?: ReactElement;
};

export function Notice({ title, message, icon, iconColor, action, children }: Props): ReactElement {
  const hasFooter = action !== undefined || children !== undefined;
  return (
    <Card style={{ gap: 4, paddingTop: 6, paddingBottom: hasFooter ? sizes.cardPadding : 6 }}>
      <ListRow title={title} subtitle={message} icon={icon} iconColor={iconColor} />
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
