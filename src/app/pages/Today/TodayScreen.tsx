/** @file The Today tab. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isRoot hasBrandRing title={t('common.tabs.today')} />;
}
