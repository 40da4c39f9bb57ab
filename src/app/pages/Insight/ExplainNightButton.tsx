/** @file Opens the chat about a night. It is hidden without AI consent. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { useUserServices } from '../../context/ServicesContext';

type Props = { sleepSessionId: string };

export function ExplainNightButton({ sleepSessionId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consent } = useStore(useUserServices().consent.state);
  if (!consent?.aiInsights) return null;

  return (
    <Button
      icon="sparkles"
      label={t('insight.explain')}
      onPress={() => navigation.navigate('Insight', { sleepSessionId })}
    />
  );
}
