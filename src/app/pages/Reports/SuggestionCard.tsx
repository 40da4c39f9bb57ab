/** @file The weekly report's one suggestion. */

import type { ReactElement } from 'react';

import type { WeeklySuggestion } from '../../../domain/reports/weeklySuggestion';
import type { Formatter } from '../../../services/language/formatter';
import { Card, CardHeader } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatContext } from './useFormatContext';

type Props = { suggestion: WeeklySuggestion };

function formatAmount(suggestion: WeeklySuggestion, formatter: Formatter): string {
  switch (suggestion.kind) {
    case 'rest':
      return formatter.formatNumber(suggestion.riseBpm);
    case 'sleepLonger':
      return formatter.formatDuration(suggestion.deficitMin);
    case 'sleepRegularly':
      return formatter.formatDuration(suggestion.variationMin);
    case 'walkMore':
      return formatter.formatNumber(suggestion.stepDeficit);
    default:
      return '';
  }
}

export function SuggestionCard({ suggestion }: Props): ReactElement {
  const { t, formatter } = useFormatContext();
  const amount = formatAmount(suggestion, formatter);
  return (
    <Card style={{ gap: 8 }}>
      <CardHeader title={t('reports.weekly.suggestionTitle')} icon="bulb" />
      <Text>{t(`reports.weekly.suggestions.${suggestion.kind}`, { amount })}</Text>
    </Card>
  );
}
