/** @file Tags the latest evenings, and shows what goes with each tag. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MIN_TAGGED_NIGHT_COUNT, PATTERN_DAY_COUNT } from '../../../domain/patterns/patterns';
import { getNextWakeDate } from '../../../domain/tags/evening';
import { addDays } from '../../../domain/time/localDate';
import { getPatternsQuery } from '../../../services/queries/reportQueries';
import { Dial } from '../../components/Dial';
import { Headline } from '../../components/Headline';
import { ListGroup } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useNow, useTimeZone, useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { MethodRow } from './MethodRow';
import { PatternSections } from './PatternSections';
import { TagRow } from './TagRow';

function LatestEveningRows(): ReactElement {
  const { t } = useTranslation();
  const nextWakeDate = getNextWakeDate(useNow(), useTimeZone());
  return (
    <ListGroup>
      <TagRow wakeDate={nextWakeDate} title={t('patterns.tagThisEvening')} />
      <TagRow wakeDate={addDays(nextWakeDate, -1)} title={t('patterns.tagLastEvening')} />
    </ListGroup>
  );
}

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const hasConsent = useHasStorageConsent();
  const query = useStoreQuery(getPatternsQuery(today));
  const clearCount = query.data?.filter(({ status }) => status === 'clear').length ?? 0;
  const dial = clearCount > 0 && (
    <Dial
      value={String(clearCount)}
      label={t('patterns.dial', { count: clearCount })}
      icon="pricetags"
      iconColor={colors.accent}
    />
  );

  return (
    <Screen
      title={t('patterns.title')}
      sky="night"
      hero={dial}
      hasBrandRing={!dial && !query.isPending}
    >
      <QueryContent query={query}>
        {(patterns) => (
          <>
            {patterns.length === 0 ? (
              <Headline
                title={t('patterns.empty.title')}
                message={t('patterns.empty.message', { nightCount: MIN_TAGGED_NIGHT_COUNT })}
              />
            ) : (
              <Headline
                title={t(clearCount > 0 ? 'patterns.foundTitle' : 'patterns.noPattern')}
                message={t('patterns.intro', { dayCount: PATTERN_DAY_COUNT })}
              />
            )}
            {hasConsent ? <LatestEveningRows /> : <StorageOffNotice />}
            <PatternSections patterns={patterns} />
            <MethodRow />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
