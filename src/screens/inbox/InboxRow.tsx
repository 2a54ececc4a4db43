import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Divider, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { formatTimestamp } from '../../utils/dates';

interface InboxRowProps {
  leading: ReactNode;
  title: string;
  context: string | null;
  preview: string;
  previewLineCount?: number;
  timestamp: string | null;
  isUnread: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

export function InboxRow({
  leading,
  title,
  context,
  preview,
  previewLineCount,
  timestamp,
  isUnread,
  hasDivider,
  onPress,
}: InboxRowProps) {
  return (
    <Touchable
      accessibilityHint={isUnread ? 'Unread' : undefined}
      onPress={onPress}
    >
      <Row gap="md" align="flex-start" style={styles.row}>
        {leading}
        <Stack grow gap="md">
          <Stack style={styles.lines}>
            <Row>
              <Text grow variant="bodyStrong" numberOfLines={1}>
                {title}
              </Text>
              {timestamp && (
                <Text
                  variant={isUnread ? 'labelStrong' : 'label'}
                  color={isUnread ? 'onPrimaryContainer' : 'textMuted'}
                >
                  {formatTimestamp(timestamp)}
                </Text>
              )}
            </Row>
            {context && (
              <Text variant="label" color="textMuted" numberOfLines={1}>
                {context}
              </Text>
            )}
            <Row>
              <Text
                grow
                variant={isUnread ? 'captionStrong' : 'caption'}
                color={isUnread ? 'text' : 'textMuted'}
                numberOfLines={previewLineCount}
              >
                {preview}
              </Text>
              {isUnread && <Icon name="circle" size={10} color="primary" />}
            </Row>
          </Stack>
          {hasDivider ? <Divider /> : <View />}
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
  lines: { minHeight: 56 },
});
