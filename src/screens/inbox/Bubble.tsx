import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../contexts/ThemeContext';

interface BubbleProps {
  body: string;
  variant: 'incoming' | 'outgoing' | 'failed';
  senderLabel?: string;
}

/** `children` is the delivery marker below the bubble. */
export function Bubble({
  body,
  variant,
  senderLabel,
  children,
}: PropsWithChildren<BubbleProps>) {
  const styles = useStyles();
  return (
    <Stack gap="xs" align={variant === 'incoming' ? 'flex-start' : 'flex-end'}>
      {senderLabel && (
        <Text variant="label" color="textMuted">
          {senderLabel}
        </Text>
      )}
      <View style={[styles.bubble, styles[variant]]}>
        <Text selectable color={variant === 'outgoing' ? 'onPrimary' : 'text'}>
          {body}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
  },
  incoming: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
  outgoing: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  failed: {
    borderBottomRightRadius: 6,
    backgroundColor: colors.errorContainer,
  },
}));
