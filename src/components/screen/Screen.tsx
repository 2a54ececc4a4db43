import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Stack } from '../Layout';

interface ScreenFrameProps {
  background?: ColorName;
  /** For screens whose top is dark in both themes. */
  hasDarkTop?: boolean;
}

export function Screen({
  background = 'background',
  hasDarkTop = false,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const { colors, colorScheme } = useTheme();
  const isFocused = useIsFocused();
  return (
    <Stack grow style={{ backgroundColor: colors[background] }}>
      {isFocused && (
        <StatusBar
          barStyle={
            hasDarkTop || colorScheme === 'dark'
              ? 'light-content'
              : 'dark-content'
          }
        />
      )}
      {children}
    </Stack>
  );
}
