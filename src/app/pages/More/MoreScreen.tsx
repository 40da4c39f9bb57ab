/** @file The More tab: the ring, further features and settings. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isRoot title={t('common.tabs.more')}>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('more.language')}
          onPress={() => navigation.navigate('Language')}
        />
      </ListGroup>
    </Screen>
  );
}
