/** @file The sentence that explains a recovery score. */

import type { TFunction } from 'i18next';

import { listRecoveryReasons, type RecoveryReason } from '../../domain/recovery/recoveryReasons';
import type { Contribution } from '../../domain/recovery/recoveryScore';

function formatReason({ effect, input }: RecoveryReason, t: TFunction): string {
  return effect === 'positive'
    ? t(`today.recovery.positiveReasons.${input}`)
    : t(`today.recovery.negativeReasons.${input}`);
}

function joinReasons([firstReason, secondReason]: RecoveryReason[], t: TFunction): string {
  if (!firstReason) return t('today.recovery.noReason');
  const first = formatReason(firstReason, t);
  if (!secondReason) return t(`today.recovery.oneReason.${firstReason.effect}`, { first });
  const second = formatReason(secondReason, t);
  return firstReason.effect === secondReason.effect
    ? t('today.recovery.similarReasons', { first, second })
    : t('today.recovery.opposingReasons', { positive: second, negative: first });
}

export function formatRecoverySentence(
  contributions: readonly Contribution[],
  t: TFunction,
): string {
  if (contributions.every(({ input }) => input === 'sleepScore'))
    return t('today.recovery.sleepOnly');
  const sentence = joinReasons(listRecoveryReasons(contributions), t);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
