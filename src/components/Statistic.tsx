import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface StatisticProps {
  value: string;
  label: string;
  icon?: IconName;
  valueVariant?: TextProps['variant'];
  isBoxed?: boolean;
}

export function Statistic({
  value,
  label,
  icon,
  valueVariant = 'heading',
  isBoxed,
}: StatisticProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.statistic, isBoxed && styles.boxed]}>
      {icon && <Icon name={icon} color="primary" />}
      <Text variant={valueVariant} align="center">
        {value}
      </Text>
      <Text variant="label" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  statistic: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
  },
  boxed: {
    paddingVertical: 10,
    paddingHorizontal: 1,
    borderRadius: RADII.panel,
    backgroundColor: colors.surfaceMuted,
  },
}));
