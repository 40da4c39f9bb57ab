/** @file One completed cycle: its length, its period, and how it compared with the prediction. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { colors, radii } from '../../../config/tokens';
import type { CompletedCycle } from '../../../domain/cycle/cycleHistory';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';

/** A cycle of this length fills the row. */
const FULL_WIDTH_DAYS = 35;

function describeOutcome(outcome: CompletedCycle['outcome'], t: TFunction): string {
  if (!outcome) return t('cycle.history.excluded');
  const { errorDays } = outcome;
  if (errorDays === 0) return t('cycle.history.asPredicted');
  return t(`cycle.history.${errorDays > 0 ? 'longer' : 'shorter'}`, { count: Math.abs(errorDays) });
}

type Props = { cycle: CompletedCycle };

export function CycleRow({ cycle }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { startDate, lengthDays, periodDays, outcome } = cycle;
  const cycleWidthPct = 100 * Math.min(1, lengthDays / FULL_WIDTH_DAYS);
  const periodWidthPct = (100 * periodDays) / lengthDays;

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{formatDate(startDate, 'full')}</Text>
        <Text variant="bodyStrong">{t('common.dayCount', { count: lengthDays })}</Text>
      </View>
      <View style={[styles.cycleBar, { width: `${cycleWidthPct}%` }]}>
        <View style={[styles.periodBar, { width: `${periodWidthPct}%` }]} />
      </View>
      <View style={styles.line}>
        <Text variant="caption">{t('cycle.history.period', { count: periodDays })}</Text>
        <Text variant="caption" flexShrink={1}>
          {describeOutcome(outcome, t)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  cycleBar: { borderRadius: radii.round, backgroundColor: colors.track },
  periodBar: { height: 8, minWidth: 8, borderRadius: radii.round, backgroundColor: colors.cycle },
});
