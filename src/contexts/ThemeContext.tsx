import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { z } from 'zod';

import { COLORS, type Colors, type ColorScheme } from '../constants/theme';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const APPEARANCE_KEY = 'appearance';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
type Appearance = z.infer<typeof appearanceSchema>;

interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance>('system');

  useEffect(() => {
    void storage
      .getItem(APPEARANCE_KEY)
      .then(stored =>
        setAppearance(appearanceSchema.catch('system').parse(stored)),
      );
  }, [storage]);

  const theme = useMemo((): Theme => {
    const colorScheme = appearance === 'system' ? systemScheme : appearance;
    return {
      colors: COLORS[colorScheme],
      colorScheme,
      appearance,
      setAppearance: nextAppearance => {
        setAppearance(nextAppearance);
        void storage.setItem(APPEARANCE_KEY, nextAppearance);
      },
    };
  }, [appearance, storage, systemScheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
