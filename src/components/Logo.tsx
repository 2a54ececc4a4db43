import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';

export function Logo({ width = 48 }: { width?: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * 28) / 48}
      viewBox="0 0 48 28"
      aria-hidden
    >
      <Path
        d="M2 25a22 22 0 0 1 44 0zM17 25a7 7 0 0 1 14 0M24 18V3M19 20 8.5 9.5M29 20 39.5 9.5"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
