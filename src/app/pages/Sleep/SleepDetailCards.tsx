/** @file Everything that the Sleep tab shows about the selected sleep. */

import type { ReactElement } from 'react';

import { isScoredSleep } from '../../../domain/sleep/resolveSleeps';
import type { SleepDay, SleepDetail } from '../../../services/sleep/sleepDay';
import { ListGroup } from '../../components/ListRow';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { ExplainNightButton } from '../Insight/ExplainNightButton';
import { TagRow } from '../Patterns/TagRow';
import { RingNotices } from '../Ring/RingNotices';
import { DeletedSleepNotice } from './DeletedSleepNotice';
import { OvernightCharts } from './OvernightCharts';
import { ScoreComponentsCard } from './ScoreComponentsCard';
import { SleepOverview } from './SleepOverview';
import { EditSleepRow, OtherSleepRow } from './SleepRows';
import { StagesCard } from './StagesCard';

type Props = { day: SleepDay; detail: SleepDetail; onSelectSleep: (sleepId: string) => void };

export function SleepDetailCards({ day, detail, onSelectSleep }: Props): ReactElement {
  const { sleep } = detail;
  const hasStorageConsent = useHasStorageConsent();
  const otherSleeps = day.details.filter((other) => other !== detail).map((other) => other.sleep);

  return (
    <>
      <SleepOverview sleep={sleep} brief={day.brief} />
      <RingNotices />
      <StagesCard sleep={sleep} />
      {isScoredSleep(sleep) && <ExplainNightButton sleepSessionId={sleep.id} />}
      {otherSleeps.length > 0 && (
        <ListGroup>
          {otherSleeps.map((other) => (
            <OtherSleepRow
              key={other.id}
              sleep={other}
              isMainSleep={other.id === day.brief?.sleep.id}
              onPress={() => onSelectSleep(other.id)}
            />
          ))}
        </ListGroup>
      )}
      {isScoredSleep(sleep) && <ScoreComponentsCard sleep={sleep} />}
      <ListGroup>
        {hasStorageConsent && isScoredSleep(sleep) && <TagRow wakeDate={sleep.date} />}
        <EditSleepRow sleep={sleep} />
      </ListGroup>
      {day.deletedSessions.map((session) => (
        <DeletedSleepNotice key={session.id} session={session} />
      ))}
      <OvernightCharts {...detail} baselines={day.baselines} />
    </>
  );
}
