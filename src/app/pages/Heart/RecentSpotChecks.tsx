/** @file The latest spot checks, with a link to all of them. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { SpotCheckPage } from '../../../services/spotCheck/spotCheckHistory';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { SpotCheckRow } from './SpotCheckRow';
import { useSpotChecks } from './useHeartReadings';

const RECENT_SPOT_CHECK_COUNT = 3;

export function NoSpotChecksNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="pulse"
      iconColor={colors.heartRate}
      title={t('heart.history.emptyTitle')}
      message={t('heart.history.emptyMessage')}
    />
  );
}

function SpotCheckList({ spotChecks, hasMore }: SpotCheckPage): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (spotChecks.length === 0) return <NoSpotChecksNotice />;
  return (
    <ListGroup>
      {spotChecks.map((spotCheck) => (
        <SpotCheckRow key={spotCheck.id} spotCheck={spotCheck} />
      ))}
      {hasMore && (
        <ListRow
          title={t('heart.history.seeAll')}
          onPress={() => navigation.navigate('SpotCheckHistory')}
        />
      )}
    </ListGroup>
  );
}

export function RecentSpotChecks(): ReactElement {
  const { t } = useTranslation();
  const spotChecksQuery = useSpotChecks(RECENT_SPOT_CHECK_COUNT);
  return (
    <>
      <SectionTitle title={t('heart.history.title')} />
      <QueryContent query={spotChecksQuery}>{(page) => <SpotCheckList {...page} />}</QueryContent>
    </>
  );
}
