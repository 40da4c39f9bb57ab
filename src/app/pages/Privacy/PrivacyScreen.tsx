/** @file Privacy & data: consent, export, the upload log, unpairing and account deletion. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { ConsentSection } from './ConsentSection';
import { RingSection } from './RingSection';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useUserServices();

  return (
    <Screen title={t('more.rows.Privacy')}>
      <ConsentSection />

      <SectionTitle title={t('privacy.sections.data')} />
      <ListGroup>
        <ListRow
          icon="download-outline"
          iconColor={colors.hrv}
          title={t('privacy.export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="cloud-upload-outline"
          iconColor={colors.breathing}
          title={t('privacy.uploadLog.title')}
          onPress={() => navigation.navigate('UploadLog')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          iconColor={colors.spo2}
          title={t('privacy.policy.title')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </ListGroup>

      <SectionTitle title={t('privacy.sections.ring')} />
      <RingSection />

      <SectionTitle title={t('privacy.sections.account')} />
      <Text variant="secondary" marginTop={-8}>
        {user.email}
      </Text>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          iconColor={colors.error}
          title={t('privacy.deletion.row')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
