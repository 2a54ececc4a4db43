import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, type Tone } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, SplitRow, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleLineLimit?: number;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  hasDivider?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleLineLimit,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasDivider,
  onPress,
  children,
}: PropsWithChildren<ListRowProps>) {
  const styles = useStyles();
  const chevron = onPress && <Icon name="chevron-right" color="textMuted" />;
  const content = (
    <Row gap="md" align="stretch">
      {(leading ?? icon) && (
        <View style={children ? styles.leadingAtTop : styles.leading}>
          {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
        </View>
      )}
      <Stack
        grow
        gap="sm"
        justify="center"
        style={[styles.body, hasDivider && styles.divided]}
      >
        <SplitRow trailing={trailing}>
          <Row>
            <Stack grow>
              <Text
                variant="bodyStrong"
                numberOfLines={titleLineLimit}
                color={
                  tone === 'error' && onPress ? 'onErrorContainer' : 'text'
                }
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            {trailing === undefined && chevron}
          </Row>
        </SplitRow>
        {children}
      </Stack>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const useStyles = createStylesHook(colors => ({
  leading: { paddingVertical: 10, justifyContent: 'center' },
  leadingAtTop: { paddingVertical: 10 },
  body: { minHeight: CONTROL_HEIGHT, paddingVertical: 10 },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
