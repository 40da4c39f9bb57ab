/** @file The dark tab bar. The active tab is gold and has a filled icon. */

import type { ReactElement } from 'react';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { colors } from '../../config/tokens';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const TABS = [
  { routeName: 'Today', labelKey: 'today', icon: 'sunny' },
  { routeName: 'Sleep', labelKey: 'sleep', icon: 'moon' },
  { routeName: 'Heart', labelKey: 'heart', icon: 'heart' },
  { routeName: 'Activity', labelKey: 'activity', icon: 'walk' },
  { routeName: 'More', labelKey: 'more', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack
      role="tablist"
      paddingTop={8}
      paddingBottom={Math.max(insets.bottom, 8)}
      backgroundColor={colors.tabBar}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? colors.accent : colors.text;
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={{ flex: 1, alignItems: 'center', gap: 2 }}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={26} />
            <Text
              variant="caption"
              fontWeight={isSelected ? '700' : '400'}
              color={color}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
