import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { useAccountCounts } from '../api/accounts';
import type { AccountCounts } from '../api/generated/types.gen';
import { TAB_ROLE } from '../components/accessibility';
import { CountBadge } from '../components/CountBadge';
import { Gradient } from '../components/Gradient';
import { Icon, type IconName } from '../components/Icon';
import { useBottomInset } from '../components/screen/useBottomInset';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import type { TabParams } from './routes';

interface TabDefinition {
  name: keyof TabParams;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  getBadgeCount?: (counts: AccountCounts) => number;
}

const TABS: TabDefinition[] = [
  { name: 'Browse', label: 'Browse', icon: 'magnify', selectedIcon: 'magnify' },
  {
    name: 'MyHomes',
    label: 'My Homes',
    icon: 'home-outline',
    selectedIcon: 'home',
    getBadgeCount: counts => counts.pendingInviteCount,
  },
  {
    name: 'Inbox',
    label: 'Inbox',
    icon: 'message-outline',
    selectedIcon: 'message',
    getBadgeCount: counts =>
      counts.unreadThreadCount + counts.unreadNotificationCount,
  },
  {
    name: 'Offers',
    label: 'Offers',
    icon: 'tag-outline',
    selectedIcon: 'tag',
    getBadgeCount: counts => counts.buyingTurnCount + counts.sellingTurnCount,
  },
  {
    name: 'Profile',
    label: 'Profile',
    icon: 'account-outline',
    selectedIcon: 'account',
  },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const counts = useAccountCounts();

  function selectTab(name: keyof TabParams, index: number) {
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <>
      <Gradient
        edge="bottom"
        color="background"
        height={bottom + TAB_BAR_HEIGHT + SPACING.sm}
        opacities={[0, 1, 1, 1]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {TABS.map(
          ({ name, label, icon, selectedIcon, getBadgeCount }, index) => {
            const isSelected = state.index === index;
            const color = isSelected ? 'onPrimaryContainer' : 'textMuted';
            const badgeCount =
              counts && getBadgeCount ? getBadgeCount(counts) : 0;
            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
                aria-selected={isSelected}
                onPress={() => selectTab(name, index)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon
                  name={isSelected ? selectedIcon : icon}
                  size={24}
                  color={color}
                />
                <Text
                  variant="tab"
                  color={color}
                  numberOfLines={1}
                  allowFontScaling={false}
                >
                  {label}
                </Text>
                <View style={styles.badge}>
                  <CountBadge count={badgeCount} />
                </View>
              </Touchable>
            );
          },
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    // Android drops the corner radius of a view that gains its first background later.
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: 3, left: '50%' },
}));
