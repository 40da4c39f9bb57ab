/** @file The "How this is measured" sheet of a metric. */

import { useState, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Card } from '../../components/Card';
import { Divider, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { METRIC_STYLES, type Metric } from './metricStyles';

function Paragraph({ heading, body }: { heading: string; body: string }): ReactElement {
  return (
    <YStack gap={4}>
      <Text role="heading" variant="label" color={colors.accent}>
        {heading}
      </Text>
      <Text>{body}</Text>
    </YStack>
  );
}

type Props = {
  metric: Metric;
  /** Returns the control that opens the sheet. */
  children: (openSheet: () => void) => ReactElement;
};

export function MetricInfoSheet({ metric, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, color } = METRIC_STYLES[metric];
  return (
    <>
      {children(() => setIsOpen(true))}
      <Sheet title={t('metrics.howMeasured')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListRow
          icon={icon}
          iconColor={color}
          title={t(`metrics.${metric}.name`)}
          subtitle={t(`metrics.${metric}.meaning`)}
        />
        <Card>
          <Paragraph heading={t('metrics.sourceHeading')} body={t(`metrics.${metric}.source`)} />
          <Divider />
          <Paragraph heading={t('metrics.limitsHeading')} body={t(`metrics.${metric}.limits`)} />
        </Card>
        <Text variant="caption" textAlign="center">
          {t('common.disclaimer')}
        </Text>
      </Sheet>
    </>
  );
}
