/** @file The More tab: the ring, further features and settings. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../Privacy/SignOutButton';
import { RingSummaryCard } from '../Ring/RingSummaryCard';
import { FEATURE_GROUPS, SETTINGS_GROUPS } from './menuGroups';

type MenuCardsProps = { groups: typeof FEATURE_GROUPS | typeof SETTINGS_GROUPS };

function MenuCards({ groups }: MenuCardsProps): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return groups.map((rows) => (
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
  ));
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isRoot title={t('common.tabs.more')}>
      <RingSummaryCard />
      <MenuCards groups={FEATURE_GROUPS} />
      <SectionTitle title={t('more.settings')} />
      <MenuCards groups={SETTINGS_GROUPS} />
      <SignOutButton />
    </Screen>
  );
}
