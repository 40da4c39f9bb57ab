/** @file The latest earlier spot check of a type, for comparison with a new one. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import { ListGroup } from '../../components/ListRow';
import { SpotCheckRow } from './SpotCheckRow';
import { useSpotChecks } from './useHeartReadings';

const SEARCH_LIMIT = 20;

type Props = { type: SpotCheckType; excludedId?: string };

export function PreviousSpotCheck({ type, excludedId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const previous = useSpotChecks(SEARCH_LIMIT).data?.spotChecks.find(
    (spotCheck) => spotCheck.type === type && spotCheck.id !== excludedId,
  );
  if (!previous) return null;
  return (
    <ListGroup>
      <SpotCheckRow spotCheck={previous} title={t('heart.spotCheck.previous')} />
    </ListGroup>
  );
}
