/** @file Explains that no history is kept without storage consent, and links to the toggle. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';

export function StorageOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasConsent = useHasStorageConsent();
  if (hasConsent) return null;

  return (
    <ListGroup>
      <ListRow
        icon="cloud-outline"
        iconColor={colors.spo2}
        title={t('ring.storageOff.title')}
        subtitle={t('ring.storageOff.message')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
