import type { PropsWithChildren } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { Row } from '../Layout';

interface HomePhotoProps {
  uri: string | null | undefined;
  style: StyleProp<ViewStyle>;
  isBlurred?: boolean;
}

/** A photo over a placeholder, which shows while it loads and when there is none. */
export function HomePhoto({
  uri,
  style,
  isBlurred,
  children,
}: PropsWithChildren<HomePhotoProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isBlurred && styles.blurredFrame, style]}>
      {!isBlurred && (
        <Icon name="home-outline" size={28} color="onPrimaryContainer" />
      )}
      {uri ? (
        <Image
          key={uri}
          source={{ uri }}
          blurRadius={isBlurred ? 2 : undefined}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const CORNER_STYLES = StyleSheet.create({
  topLeft: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    pointerEvents: 'none',
  },
  topRight: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

export function PhotoCorner({
  corner,
  children,
}: PropsWithChildren<{ corner: keyof typeof CORNER_STYLES }>) {
  return (
    <Row gap="xs" style={CORNER_STYLES[corner]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  blurredFrame: { backgroundColor: colors.brandSurface },
}));
