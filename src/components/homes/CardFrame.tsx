import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Stack } from '../Layout';

const PHOTO_ASPECT_RATIO = 1.7;

export function useCardPhotoSize() {
  const width = useWindowDimensions().width - 2 * SPACING.md;
  return { width, height: Math.round(width / PHOTO_ASPECT_RATIO) };
}

/** A section with an inset photo. */
export function CardFrame({
  photo,
  children,
}: PropsWithChildren<{ photo: ReactNode }>) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.photo}>{photo}</View>
      <Stack gap="md" style={styles.body}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    marginTop: SPACING.sm,
    padding: SPACING.md,
    gap: SPACING.md,
    borderRadius: RADII.section,
    backgroundColor: colors.surface,
  },
  photo: { borderRadius: RADII.panel, overflow: 'hidden' },
  body: { paddingHorizontal: SPACING.xs },
}));
