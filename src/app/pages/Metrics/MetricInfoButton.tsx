/** @file The controls that open a metric's "How this is measured" sheet. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { IconButton } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MetricInfoSheet } from './MetricInfoSheet';
import type { Metric } from './metricStyles';

/** Lets the touch target extend into the card's padding, so that a header keeps its height. */
const TOUCH_TARGET_OVERHANG = 11;

type Props = { metric: Metric };

export function MetricInfoButton({ metric }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack margin={-TOUCH_TARGET_OVERHANG}>
      <MetricInfoSheet metric={metric}>
        {(openSheet) => (
          <IconButton
            label={t('metrics.howMeasuredFor', { name: t(`metrics.${metric}.name`) })}
            icon="information-circle-outline"
            color={colors.textSecondary}
            onPress={openSheet}
          />
        )}
      </MetricInfoSheet>
    </YStack>
  );
}

export function MetricInfoRow({ metric }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MetricInfoSheet metric={metric}>
      {(openSheet) => (
        <ListGroup>
          <ListRow
            icon="information-circle-outline"
            title={t('metrics.howMeasured')}
            subtitle={t(`metrics.${metric}.meaning`)}
            onPress={openSheet}
          />
        </ListGroup>
      )}
    </MetricInfoSheet>
  );
}
