/** @file The finished breathing studies, newest first. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { STUDY_NIGHT_COUNT, type BreathingStudy } from '../../../domain/breathing/breathingStudy';
import { getBreathingStudiesQuery } from '../../../services/queries/breathingQueries';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { getStudyVerdict } from './studyVerdict';

const PAGE_SIZE = 12;

function StudyRow({ study }: { study: BreathingStudy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatter();
  const verdict = getStudyVerdict(study, t);
  const subtitle = verdict
    ? t('breathing.past.result', {
        band: verdict.name,
        rate: formatNumber(study.eventsPerHour, 1),
      })
    : t('breathing.past.unfinished', { done: study.nightsDone, total: STUDY_NIGHT_COUNT });
  return (
    <ListGroup>
      <ListRow
        icon={verdict ? 'pulse' : 'close'}
        iconColor={verdict?.color ?? colors.textSecondary}
        title={formatDate(study.startDate, 'full')}
        subtitle={subtitle}
        onPress={() => navigation.navigate('BreathingStudy', { studyId: study.id })}
      />
    </ListGroup>
  );
}

export function BreathingHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useStoreQuery(getBreathingStudiesQuery(limit));
  const studies = query.data?.filter(({ state }) => state !== 'active') ?? [];
  return (
    <ListScreen
      title={t('breathing.past.title')}
      sky="night"
      items={studies}
      getItemKey={({ id }) => id}
      renderItem={(study) => <StudyRow study={study} />}
      onEndReached={() => query.data?.length === limit && setLimit(limit + PAGE_SIZE)}
    >
      {studies.length === 0 && (
        <QueryContent query={query}>
          {() => <Notice icon="moon-outline" title={t('breathing.past.empty')} />}
        </QueryContent>
      )}
    </ListScreen>
  );
}
