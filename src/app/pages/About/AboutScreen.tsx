/** @file The app's version, the wellness disclaimer and the attributions. */

import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { version } from '../../../../package.json';
import { colors } from '../../../config/tokens';
import { Card, CardHeader } from '../../components/Card';
import { Headline, SectionTitle } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { libraries } from './licenses.json';

const CREDITS = [
  { key: 'openStreetMap', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  { key: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter' },
  { key: 'ionicons', name: 'Ionicons', url: 'https://github.com/ionic-team/ionicons' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });

  return (
    <Screen title={t('more.rows.About')} hasBrandRing>
      <Headline title={t('common.appName')} message={t('profile.about.version', { version })} />
      <Card>
        <CardHeader
          icon="leaf"
          iconColor={colors.positive}
          title={t('profile.about.wellnessTitle')}
        />
        <Text>{t('common.disclaimer')}</Text>
        <Text variant="secondary">{t('profile.about.wellnessAdvice')}</Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          iconColor={colors.spo2}
          title={t('privacy.policy.title')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <ListRow
          icon="code-slash-outline"
          iconColor={colors.breathing}
          title={t('profile.about.libraries')}
          subtitle={t('profile.about.libraryCount', { libraryCount: libraries.length })}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      <SectionTitle title={t('profile.about.creditsTitle')} />
      <ListGroup>
        {CREDITS.map(({ key, name, url }) => (
          <ListRow
            key={key}
            title={name}
            subtitle={t(`profile.about.credits.${key}`)}
            trailing={<Icon name="open-outline" color={colors.textSecondary} size={18} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
