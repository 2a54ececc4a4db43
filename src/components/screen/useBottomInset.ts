import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';

/** The padding that keeps a bar at the bottom of the screen above the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** The padding that lets scrolled content clear the home indicator, the tab bar and a footer's overlap. */
export function useScrollInset(): number {
  const isInTab = useContext(TabBarLayoutContext) !== undefined;
  return (
    useBottomInset() + (isInTab ? TAB_BAR_HEIGHT + SPACING.sm : RADII.section)
  );
}
