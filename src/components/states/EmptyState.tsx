import { StyleSheet, useWindowDimensions } from 'react-native';
import { SvgXml } from 'react-native-svg';

import {
  ILLUSTRATIONS,
  type IllustrationName,
} from '../../assets/illustrations';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Button, type ButtonProps } from '../Button';
import { Stack } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'tone' | 'isLoading'>;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const illustrationWidth =
    useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 130 : 220;
  const xml = `<svg viewBox="0 0 220 190"><circle cx="110" cy="98" r="88" fill="${colors.primaryContainer}"/>${ILLUSTRATIONS[illustration]}</svg>`;
  return (
    <Section grow>
      <Stack gap="md" align="center" justify="center" style={styles.content}>
        <SvgXml
          xml={xml}
          width={illustrationWidth}
          height={(illustrationWidth * 190) / 220}
          color={colors.text}
          aria-hidden
        />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
        {action && <Button {...action} />}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
