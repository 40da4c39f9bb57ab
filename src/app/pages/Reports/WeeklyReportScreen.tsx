/** @file The report of any week. */

import { useEffect, useState, type ReactElement } from 'react';

import { MAX_RECOVERY_SCORE } from '../../../domain/recovery/recoveryScore';
import type { LocalDate } from '../../../domain/time/localDate';
import { getWeeklyReportQuery } from '../../../services/queries/reportQueries';
import { markWeeklyReportSeen } from '../../../services/reports/todayCard';
import { Dial } from '../../components/Dial';
import { Headline } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useUserServices } from '../../context/ServicesContext';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { RingNotices } from '../Ring/RingNotices';
import { ReportStorageOffScreen } from './ReportStorageOffScreen';
import { useFormatContext } from './useFormatContext';
import { WeeklyContent } from './WeeklyContent';
import { WeekPicker } from './WeekPicker';

export function WeeklyReportScreen(): ReactElement {
  const { t, formatter } = useFormatContext();
  const services = useUserServices();
  const hasConsent = useHasStorageConsent();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const query = useStoreQuery(getWeeklyReportQuery(selectedDate), [useToday()]);

  useEffect(() => {
    markWeeklyReportSeen(services).catch((error: unknown) =>
      services.platform.logError('mark weekly report seen', error),
    );
  }, [services]);

  const report = query.data;
  const title = t('reports.weekly.title');
  const emptyHeadline = (
    <Headline title={t('reports.weekly.empty.title')} message={t('reports.weekly.empty.message')} />
  );
  if (!hasConsent) return <ReportStorageOffScreen title={title} />;
  if (report?.firstWeekStart === null) {
    return (
      <Screen title={title} hasBrandRing>
        {emptyHeadline}
        <RingNotices />
      </Screen>
    );
  }

  const recovery = report?.comparisons.recovery.after.average ?? null;
  const hero = (
    <>
      {report && (
        <WeekPicker week={report.week} minDate={report.firstWeekStart} onChange={setSelectedDate} />
      )}
      <Dial
        value={formatter.formatNumber(recovery)}
        label={t('reports.weekly.dial')}
        progress={(recovery ?? 0) / MAX_RECOVERY_SCORE}
      />
    </>
  );
  return (
    <Screen title={title} hero={hero}>
      <QueryContent query={query}>
        {(loaded) => (loaded.isEmpty ? emptyHeadline : <WeeklyContent report={loaded} />)}
      </QueryContent>
    </Screen>
  );
}
