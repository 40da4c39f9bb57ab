/** @file Adherence over 7, 30 or 90 days, and each past dose with its correction. */

import { useState, type ReactElement } from 'react';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getTrailingRange } from '../../../domain/time/localDate';
import { getAdherenceQuery } from '../../../services/queries/medicationQueries';
import { TrendRangeControl } from '../../components/charts/TrendRangeControl';
import { Dial } from '../../components/Dial';
import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListScreen } from '../../components/screen/ListScreen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useToday } from '../../hooks/useNow';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { AdherenceCard, AdherenceHeadline } from './AdherenceSummary';
import { DoseRow } from './DoseRow';

const INITIAL_DAY_COUNT = 7;

export function DoseHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const dateRange = getTrailingRange(useToday(), dayCount);
  const reportQuery = useStoreQuery(getAdherenceQuery(dateRange), [useNow()]);
  const { total, doses = [], medications = [] } = reportQuery.data ?? {};
  const takenPercent = total?.takenPercent ?? null;
  const pastDoses = doses.filter(({ status }) => status !== 'upcoming');

  return (
    <ListScreen
      title={t('medications.history.title')}
      hero={
        <Dial
          value={formatPercent(takenPercent)}
          label={t('medications.history.dial')}
          progress={(takenPercent ?? 0) / 100}
        />
      }
      items={groups(pastDoses, ({ date }) => date).reverse()}
      getItemKey={([date]) => date}
      renderItem={([date, dateDoses]) => (
        <>
          <Text
            role="heading"
            variant="label"
            color={colors.textSecondary}
            marginTop={8}
            marginBottom={-4}
            paddingLeft={4}
          >
            {formatRelativeDate(date)}
          </Text>
          <ListGroup>
            {dateDoses.map((dose) => (
              <DoseRow key={dose.id} dose={dose} />
            ))}
          </ListGroup>
        </>
      )}
    >
      <QueryContent query={reportQuery}>
        {(report) => <AdherenceHeadline total={report.total} />}
      </QueryContent>
      <TrendRangeControl dayCount={dayCount} onChange={setDayCount} />
      {medications.length > 0 && <AdherenceCard medications={medications} />}
    </ListScreen>
  );
}
