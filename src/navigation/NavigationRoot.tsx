import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren } from 'react';

import { SheetHost } from '../components/sheets/SheetHost';
import { useTheme } from '../contexts/ThemeContext';
import type { StackParams } from './routes';

export const RootStack = createNativeStackNavigator<StackParams>();

export function NavigationRoot({
  linking,
  children,
}: PropsWithChildren<{ linking?: LinkingOptions<StackParams> }>) {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer linking={linking} theme={theme}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
