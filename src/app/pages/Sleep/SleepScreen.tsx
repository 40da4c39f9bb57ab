/** @file The Sleep tab. */

import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../domain/time/localDate';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { getSleepDayQuery } from '../../../services/queries/sleepQueries';
import { Dial } from '../../components/Dial';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { NoRingScreen } from '../Ring/NoRingScreen';
import { RingStatusPill } from '../Ring/RingStatusPill';
import { useIsRingPaired, useRingRefresh } from '../Ring/useRing';
import { NightPicker } from './NightPicker';
import { NoSleepContent } from './NoSleepContent';
import { RoutineSection } from './RoutineSection';
import { SleepDetailCards } from './SleepDetailCards';
import { SleepDial } from './SleepDial';
import { SleepTrends } from './SleepTrends';
import { useSleepSelection, type SleepRouteParams } from './useSleepSelection';

type Props = StaticScreenProps<SleepRouteParams>;

export function SleepScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isPaired = useIsRingPaired();
  const refresh = useRingRefresh();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [selection, setSelection] = useSleepSelection(route.params);
  const query = useStoreQuery(getSleepDayQuery(selection.date), [today]);

  const title = t('common.tabs.sleep');
  const day = query.data;
  const mainDetail = day?.details.find(({ sleep }) => sleep.id === day.brief?.sleep.id);
  const detail =
    day?.details.find(({ sleep }) => sleep.id === selection.sleepId) ??
    mainDetail ??
    day?.details[0];

  function selectDate(date: LocalDate): void {
    setSelection({ date });
  }

  function selectSleep(sleepId: string): void {
    setSelection({ ...selection, sleepId });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (!isPaired && day?.recordedDates === null) return <NoRingScreen title={title} sky="night" />;

  return (
    <Screen
      isRoot
      sky="night"
      title={title}
      refresh={refresh}
      scrollRef={scrollRef}
      hasBrandRing={!detail && !query.isPending}
      hero={
        detail ? (
          <SleepDial sleep={detail.sleep} isMainSleep={detail === mainDetail} />
        ) : (
          query.isPending && <Dial value={MISSING_VALUE} label={t('sleep.score')} progress={0} />
        )
      }
      headerAction={
        day?.recordedDates ? (
          <NightPicker
            date={day.date}
            shownSleep={detail?.sleep}
            recordedDates={day.recordedDates}
            onChange={selectDate}
          />
        ) : (
          <RingStatusPill />
        )
      }
    >
      <QueryContent query={query}>
        {(loadedDay) =>
          detail ? (
            <SleepDetailCards day={loadedDay} detail={detail} onSelectSleep={selectSleep} />
          ) : (
            <NoSleepContent day={loadedDay} onSelectDate={selectDate} />
          )
        }
      </QueryContent>
      {day?.recordedDates && (
        <>
          <RoutineSection />
          <SleepTrends />
        </>
      )}
    </Screen>
  );
}
