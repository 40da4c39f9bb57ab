/** @file Selects the number of days that trend charts cover. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../SegmentedControl';

const TREND_DAY_COUNTS = [7, 30, 90];

type Props = { dayCount: number; onChange: (dayCount: number) => void };

export function TrendRangeControl({ dayCount, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = TREND_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('common.dayCount', { count }),
  }));
  return (
    <SegmentedControl
      label={t('common.trendRange')}
      options={options}
      value={dayCount}
      onChange={onChange}
    />
  );
}
