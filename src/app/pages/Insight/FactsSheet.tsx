/** @file Lists every fact from which the summary and the answers are written. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { YStack } from '@tamagui/stacks';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatValue } from '../../../domain/insight/explainer/formatValue';
import type { Insight } from '../../../domain/insight/insight';
import { FACT_NAMES, FACT_UNITS, type FactName } from '../../../domain/insight/insightContext';
import { SCORE_COMPONENTS } from '../../../domain/sleep/sleepScore';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { CardHeader } from '../../components/Card';
import { ListGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';

const FACT_LABEL_KEYS = {
  score: 'sleep.score',
  asleep: 'sleep.trends.duration',
  onset: 'sleep.fellAsleep',
  wake: 'sleep.wokeUp',
  latency: 'sleep.components.latency',
  efficiency: 'sleep.components.efficiency',
  deep: 'sleep.components.deep',
  rem: 'sleep.components.rem',
  light: 'insight.facts.light',
  awake: 'insight.facts.awake',
  restingHr: 'metrics.restingHr.name',
  avgHr: 'insight.facts.avgHr',
  lowestHr: 'insight.facts.lowestHr',
  hrv: 'metrics.hrv.name',
  spo2: 'metrics.spo2.name',
  resp: 'metrics.breathingRate.name',
  temp: 'metrics.temperature.name',
} as const satisfies Record<FactName, ParseKeys>;

type FactRowProps = { label: string; value: string | number | null; usual?: string | null };

function FactRow({ label, value, usual }: FactRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.fact, !hasLargeText && styles.sideBySide]}>
      <YStack flexShrink={1}>
        <Text>{label}</Text>
        {usual ? <Text variant="caption">{t('insight.facts.usual', { value: usual })}</Text> : null}
        {value === null && <Text variant="caption">{t('common.notMeasured')}</Text>}
      </YStack>
      <Text
        variant="bodyStrong"
        maxWidth={hasLargeText ? '100%' : '55%'}
        textAlign={hasLargeText ? 'left' : 'right'}
      >
        {value ?? MISSING_VALUE}
      </Text>
    </View>
  );
}

type Props = { insight: Insight; isOpen: boolean; onClose: () => void };

export function FactsSheet({ insight: { context, format }, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('insight.facts.title')} isOpen={isOpen} onClose={onClose}>
      <Text variant="secondary">{t('insight.facts.introduction')}</Text>
      <ListGroup>
        {FACT_NAMES.map((name) => {
          const fact = context.facts[name];
          const unit = FACT_UNITS[name];
          return (
            <FactRow
              key={name}
              label={t(FACT_LABEL_KEYS[name])}
              value={fact && formatValue(fact.value, unit, format)}
              usual={fact?.comparison && formatValue(fact.comparison.usual, unit, format)}
            />
          );
        })}
        <FactRow label={t('insight.facts.baseline')} value={context.baselineNightCount} />
      </ListGroup>
      {context.awakenings.length > 0 && (
        <>
          <CardHeader title={t('insight.facts.awakenings')} />
          <ListGroup>
            {context.awakenings.map(({ minuteOfDay, durationMin }, index) => (
              <FactRow
                key={index}
                label={formatValue(minuteOfDay, 'minuteOfDay', format)}
                value={formatValue(durationMin, 'minutes', format)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <CardHeader title={t('sleep.components.title')} />
      <ListGroup>
        {SCORE_COMPONENTS.map((name) => (
          <FactRow
            key={name}
            label={t(`sleep.components.${name}`)}
            value={context.components[name]}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 10 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
});
