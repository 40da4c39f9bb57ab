/** @file The More tab: the ring, further features and settings. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../Privacy/SignOutButton';
import { RingSummaryCard } from '../Ring/RingSummaryCard';
import { MENU_GROUPS } from './menuGroups';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isRoot title={t('common.tabs.more')}>
      <RingSummaryCard />
      {MENU_GROUPS.map((rows) => (
        <ListGroup key={rows[0].routeName}>
          {rows.map(({ routeName, icon, iconColor }) => (
            <ListRow
              key={routeName}
              icon={icon}
              iconColor={iconColor}
              title={t(`more.rows.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListGroup>
      ))}
      <SignOutButton />
    </Screen>
  );
}
