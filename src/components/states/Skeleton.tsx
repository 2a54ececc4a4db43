import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row, Stack } from '../Layout';
import { Section } from '../Section';

export type SkeletonShape = 'rows' | 'cards' | 'detail';

const PULSE_DURATION_MS = 800;
const ROW_KEYS = [1, 2, 3, 4, 5, 6];

function Block({
  width,
  height = 14,
  radius = RADII.chip,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.border,
      }}
    />
  );
}

function RowSkeleton() {
  return (
    <Row gap="md">
      <Block width={52} height={52} radius={RADII.input} />
      <Stack grow gap="sm">
        <Block width="55%" />
        <Block width="80%" height={12} />
      </Stack>
    </Row>
  );
}

function CardSkeleton() {
  return (
    <Section>
      <Block height={210} radius={RADII.panel} />
      <Block width="40%" height={22} />
      <Block width="60%" />
      <Block width="75%" height={12} />
    </Section>
  );
}

/** Stands in for part of a section. */
export function InlineSkeleton() {
  return (
    <Stack accessible gap="md" role="progressbar" aria-label="Loading">
      <Block width="30%" />
      <Block height={48} />
      <Block height={48} />
    </Stack>
  );
}

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {shape === 'rows' && (
        <Section>
          {ROW_KEYS.map(key => (
            <RowSkeleton key={key} />
          ))}
        </Section>
      )}
      {shape === 'cards' && (
        <>
          <CardSkeleton />
          <CardSkeleton />
        </>
      )}
      {shape === 'detail' && (
        <>
          <Section>
            <RowSkeleton />
          </Section>
          <Section>
            <Block width="45%" height={20} />
            <Block height={96} radius={RADII.panel} />
            <Block />
            <Block width="70%" />
          </Section>
          <Section>
            <RowSkeleton />
            <RowSkeleton />
          </Section>
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
