/** @file The tags of the night that the Sleep tab shows. */

import type { ReactElement } from 'react';

import type { LocalDate } from '../../../domain/time/localDate';
import { ListGroup } from '../../components/ListRow';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { TagRow } from './TagRow';

type Props = { wakeDate: LocalDate };

export function SleepTagCard({ wakeDate }: Props): ReactElement | null {
  if (!useHasStorageConsent()) return null;
  return (
    <ListGroup>
      <TagRow wakeDate={wakeDate} />
    </ListGroup>
  );
}
