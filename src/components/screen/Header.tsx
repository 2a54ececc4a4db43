import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
  type Tone,
} from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { OfflineBanner } from './OfflineBanner';

interface HeaderProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
  onBack?: () => void;
}

/** The rounded surface at the top of a screen. It also shows the offline banner. */
export function HeaderSurface({
  color = 'surface',
  below,
  children,
}: PropsWithChildren<{ color?: ColorName; below?: ReactNode }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      gap="sm"
      style={[
        styles.surface,
        { paddingTop: insets.top + SPACING.sm, backgroundColor: colors[color] },
      ]}
    >
      {children}
      <OfflineBanner />
      {below}
    </Stack>
  );
}

export function BackButton({
  tone,
  onPress,
}: {
  tone?: Tone;
  onPress?: () => void;
}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Go back"
      tone={tone}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

export function Header({
  title,
  subtitle,
  trailing,
  onBack,
  children,
}: PropsWithChildren<HeaderProps>) {
  return (
    <HeaderSurface below={children}>
      <Row>
        <BackButton onPress={onBack} />
        <Stack grow>
          <Text
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="label"
              color="textMuted"
              align="center"
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    </HeaderSurface>
  );
}

export function TabHeader({
  title,
  trailing,
  children,
}: PropsWithChildren<Pick<HeaderProps, 'title' | 'trailing'>>) {
  return (
    <HeaderSurface below={children}>
      <Row gap="none" justify="space-between" wrap style={styles.tabTitle}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADII.section,
    borderBottomRightRadius: RADII.section,
  },
  trailing: { minWidth: TOUCH_TARGET_SIZE },
  tabTitle: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center' },
});
