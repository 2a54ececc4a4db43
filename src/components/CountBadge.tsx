import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="labelStrong" color="onBrand" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
}));
