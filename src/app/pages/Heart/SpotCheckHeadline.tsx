/** @file The instruction, countdown, result or failure under the dial of a spot check. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingSeconds, type SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import { MS_PER_SECOND } from '../../../domain/time/units';
import type { SpotCheckState } from '../../../services/spotCheck/spotCheckSession';
import { Headline } from '../../components/Headline';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useNow } from '../../hooks/useNow';

type CountdownProps = { type: SpotCheckType; startedAt: number; liveValue: number | null };

function Countdown({ type, startedAt, liveValue }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const count = getRemainingSeconds(startedAt, useNow(MS_PER_SECOND));
  const title =
    count > 0 ? t('heart.spotCheck.secondsLeft', { count }) : t('heart.spotCheck.almostDone');
  const message =
    liveValue === null
      ? t(`heart.spotCheck.warmUpMessages.${type}`)
      : t('heart.spotCheck.measuringMessage');
  useAnnouncement(message);
  return <Headline title={title} message={message} />;
}

function OutcomeHeadline({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return <Headline title={title} message={message} />;
}

type Props = { type: SpotCheckType; state: SpotCheckState };

export function SpotCheckHeadline({ type, state }: Props): ReactElement {
  const { t } = useTranslation();
  const savedKey = useHasStorageConsent() ? 'saved' : 'notStored';
  switch (state.status) {
    case 'idle':
    case 'connecting':
      return (
        <Headline
          title={t(`heart.spotCheck.${state.status}.title`)}
          message={t(`heart.spotCheck.${state.status}.message`)}
        />
      );
    case 'measuring':
      return <Countdown type={type} {...state} />;
    case 'complete':
      return (
        <OutcomeHeadline
          title={t(`heart.spotCheck.results.${type}`, { value: state.result.value })}
          message={t(`heart.spotCheck.${state.isSaved ? savedKey : 'saveFailed'}`)}
        />
      );
    case 'failed':
      return (
        <OutcomeHeadline
          title={t(`heart.spotCheck.failures.${state.reason}.title`)}
          message={t(`heart.spotCheck.failures.${state.reason}.message`)}
        />
      );
  }
}
