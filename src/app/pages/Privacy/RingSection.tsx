/** @file The note on the ring's unencrypted link, and unpairing. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Card, CardHeader } from '../../components/Card';
import { Text } from '../../components/Text';
import { UnpairButton } from '../Ring/UnpairButton';
import { useIsRingPaired } from '../Ring/useRing';

export function RingSection(): ReactElement {
  const { t } = useTranslation();
  const isRingPaired = useIsRingPaired();
  return (
    <Card>
      <CardHeader icon="lock-open" iconColor={colors.warning} title={t('privacy.ringLink.title')} />
      <Text variant="secondary">{t('privacy.ringLink.message')}</Text>
      {isRingPaired && <UnpairButton />}
    </Card>
  );
}
