/** @file Shows the paired ring's battery and firmware, and asks the import question. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors } from '../../../config/tokens';
import type { PairedRing } from '../../../domain/ring/ring';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { ImportQuestion } from './ImportChoiceCard';
import { FirmwareRow } from './RingDetails';
import { useRingState } from './useRing';

/** On a shorter screen the illustration would push the import buttons out of view. */
const BRAND_RING_MIN_HEIGHT = 800;

type Props = { ring: PairedRing; isRoot?: boolean; onDone: () => void };

export function PairingSuccess({ ring, isRoot, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { formatPercent } = useFormatter();
  const percent = useRingState((state) => state.battery?.percent ?? null);
  // The initial value is kept, so that the layout does not change while the screen closes.
  const [hasImportQuestion] = useState(useRingState((state) => state.isImportChoicePending));

  return (
    <Screen
      isRoot={isRoot}
      hasBrandRing={!hasImportQuestion || height >= BRAND_RING_MIN_HEIGHT}
      title={t('ring.pair.success.title')}
      footer={!hasImportQuestion && <Button label={t('common.continue')} onPress={onDone} />}
    >
      <ListGroup>
        <ListRow
          icon="checkmark-circle-outline"
          iconColor={colors.positive}
          title={ring.name}
          subtitle={t('ring.batteryLevel', { percent: formatPercent(percent) })}
        />
        <FirmwareRow firmware={ring.firmware} />
      </ListGroup>
      {hasImportQuestion && <ImportQuestion isPrimary onAnswered={onDone} />}
      <Text variant="secondary" textAlign="center" padding={8}>
        {t('ring.pair.success.message')}
      </Text>
    </Screen>
  );
}
