import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING, type Tone } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';
import { useTone } from './useTone';

interface SectionProps {
  title?: string;
  /** Shown at the end of the title's row. */
  trailing?: ReactNode;
  /** For content made of `ListRow`s, which bring their own spacing. */
  isList?: boolean;
  /** Fills the height that remains in a scroll view. */
  grow?: boolean;
}

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}) {
  return (
    <Row justify="space-between" wrap>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textMuted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

export function Section({
  title,
  trailing,
  isList,
  grow,
  children,
}: PropsWithChildren<SectionProps>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        styles.top,
        styles.bottom,
        isList ? styles.list : styles.spaced,
        grow && styles.grow,
      ]}
    >
      {title && (
        <View style={isList && styles.listTitle}>
          <SectionTitle title={title} trailing={trailing} />
        </View>
      )}
      {children}
    </View>
  );
}

/** One virtualised row of a section. Consecutive slices join into one rounded surface. */
export function SectionSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        isFirst && [styles.top, styles.firstSlice],
        isLast && [styles.bottom, styles.lastSlice],
      ]}
    >
      {children}
    </View>
  );
}

export function Panel({
  tone = 'secondary',
  style,
  ...props
}: ViewProps & { tone?: Tone }) {
  const styles = useStyles();
  const { backgroundStyle } = useTone(tone);
  return <View style={[styles.panel, backgroundStyle, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  surface: { backgroundColor: colors.surface, paddingHorizontal: SPACING.lg },
  top: {
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
  },
  bottom: {
    borderBottomLeftRadius: RADII.section,
    borderBottomRightRadius: RADII.section,
  },
  spaced: { paddingVertical: SPACING.lg, gap: SPACING.md },
  list: { paddingVertical: SPACING.xs },
  listTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  grow: { flexGrow: 1 },
  firstSlice: { paddingTop: SPACING.xs },
  lastSlice: { paddingBottom: SPACING.xs },
  panel: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
    gap: SPACING.sm,
  },
}));
