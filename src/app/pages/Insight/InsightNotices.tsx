/** @file The notices that take the place of an answer. */

import { useMemo, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import type { InsightFailure } from '../../../data/firebase/insightFunction';
import { classifyQuestion } from '../../../domain/insight/classifier/classifyQuestion';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';

const FAILURE_ICONS: Record<InsightFailure, IconName> = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  unknown: 'alert-circle-outline',
  limitReached: 'chatbubbles-outline',
  consentOff: 'lock-closed-outline',
  nightMissing: 'moon-outline',
};

type FailureNoticeProps = { failure: InsightFailure; onRetry: () => void };

export function FailureNotice({ failure, onRetry }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`insight.failures.${failure}.title`);
  // The limit is reached together with the last answer, whose announcement must not be interrupted.
  useAnnouncement(failure === 'limitReached' ? null : title);
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };
  const actions: Partial<Record<InsightFailure, typeof retryAction>> = {
    timeout: retryAction,
    unknown: retryAction,
    consentOff: { label: t('more.rows.Privacy'), onPress: () => navigation.navigate('Privacy') },
  };
  return (
    <Notice
      icon={FAILURE_ICONS[failure]}
      iconColor={colors.warning}
      title={title}
      message={t(`insight.failures.${failure}.message`)}
      action={actions[failure]}
    />
  );
}

/** Classifies on the phone, so that a slow or failed request cannot delay the direction to call. */
export function EmergencyNotice({ question }: { question: string }): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useStore(useServices().language.state);
  const { topic } = useMemo(() => classifyQuestion(question, locale), [question, locale]);
  const message = topic === 'emergency' ? t('insight.emergency.message') : null;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Notice
      icon="call"
      iconColor={colors.error}
      title={t('insight.emergency.title')}
      message={message}
    />
  );
}
