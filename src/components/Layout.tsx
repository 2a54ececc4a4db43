import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useHasLargeText } from './accessibility';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's remaining space. */
  grow?: boolean;
}

export function Stack({
  gap = 'none',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Text with something beside it, or below it when large text would leave the text no room. */
export function SplitRow({
  trailing,
  children,
}: PropsWithChildren<{ trailing: ReactNode }>) {
  if (useHasLargeText()) {
    return (
      <Stack gap="sm">
        <Stack>{children}</Stack>
        {trailing ? <Row>{trailing}</Row> : null}
      </Stack>
    );
  }
  return (
    <Row>
      <Stack grow>{children}</Stack>
      {trailing}
    </Row>
  );
}

/** Lays its children out in rows of equal cells. */
export function Grid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>) {
  // Rounded down, so that rounding errors cannot wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={[styles.row, styles.wrap, styles.grid]}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grid: { margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  divider: { height: 1 },
});
