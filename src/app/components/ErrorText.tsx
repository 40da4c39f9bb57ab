/** @file An error beside the field or action that caused it, announced to screen readers. */

import type { ReactElement } from 'react';

import { colors } from '../../config/tokens';
import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string };

export function ErrorText({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <IconText role="alert" icon="alert-circle" iconColor={colors.error} color={colors.error}>
      {message}
    </IconText>
  );
}
