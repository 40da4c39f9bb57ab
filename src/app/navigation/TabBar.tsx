/** @file The dark tab bar. The active tab is gold and has a filled icon. */

import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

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

/** iOS has no trait for `tab` or `tablist`. VoiceOver announces the subviews of a `tabbar` as tabs. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  /** The event scrolls a tab that is already selected to its top. */
  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View {...ROLE_PROPS} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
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
            onPress={() => selectTab(routeName)}
            style={styles.tab}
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 8, backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
});
