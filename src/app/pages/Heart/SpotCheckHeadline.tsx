/** @file The instruction, countdown, result or failure under the dial of a spot check. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getRemainingSeconds,
  type SpotCheck,
  type SpotCheckType,
} from '../../../domain/spotCheck/spotCheck';
import { MS_PER_SECOND } from '../../../domain/time/units';
import type { SpotCheckState } from '../../../services/spotCheck/spotCheckSession';
import { Headline } from '../../components/Headline';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useNow } from '../../hooks/useNow';

function Countdown({ startedAt, message }: { startedAt: number; message: string }): ReactElement {
  const { t } = useTranslation();
  const count = getRemainingSeconds(startedAt, useNow(MS_PER_SECOND));
  const title =
    count > 0 ? t('heart.spotCheck.secondsLeft', { count }) : t('heart.spotCheck.almostDone');
  return <Headline title={title} message={message} />;
}

function ResultHeadline({
  result,
  isSaved,
}: {
  result: SpotCheck;
  isSaved: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const savedKey = useHasStorageConsent() ? 'saved' : 'notStored';
  return (
    <Headline
      title={t(`heart.spotCheck.results.${result.type}`, { value: result.value })}
      message={t(`heart.spotCheck.${isSaved ? savedKey : 'saveFailed'}`)}
    />
  );
}

type Props = { type: SpotCheckType; state: SpotCheckState };

export function SpotCheckHeadline({ type, state }: Props): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'complete') return <ResultHeadline {...state} />;
  if (state.status === 'measuring') {
    const message =
      state.liveValue === null
        ? t(`heart.spotCheck.warmUpMessages.${type}`)
        : t('heart.spotCheck.measuringMessage');
    return <Countdown startedAt={state.startedAt} message={message} />;
  }
  const textKey = state.status === 'failed' ? (`failures.${state.reason}` as const) : state.status;
  return (
    <Headline
      title={t(`heart.spotCheck.${textKey}.title`)}
      message={t(`heart.spotCheck.${textKey}.message`)}
    />
  );
}
