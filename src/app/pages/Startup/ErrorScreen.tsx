/** @file The recovery screen after a render error or a failed start. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';

type Props = { onRetry: () => void };

export function ErrorScreen({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      isRoot
      hasBrandRing
      sky="night"
      title={t('common.appName')}
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <Headline title={t('common.crash.title')} message={t('common.crash.message')} />
    </Screen>
  );
}
