import { TONES, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

export function useTone(tone: Tone) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return {
    backgroundStyle: { backgroundColor: colors[background] },
    foreground,
  };
}
