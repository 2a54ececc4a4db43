import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { zMessageSend } from '../../api/generated/zod.gen';
import { Input } from '../../components/forms/Input';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useChat } from '../../contexts/ChatContext';
import { useStoredState } from '../../contexts/useStoredState';
import { formatNumber } from '../../utils/money';

const draftSchema = z.string();
const bodySchema = zMessageSend.shape.body;

/** Owns the draft, so that typing renders nothing else. */
export function Composer({ threadId }: { threadId: string }) {
  const { outbox } = useChat();
  const [draft = '', setDraft] = useStoredState(
    `message:${threadId}`,
    draftSchema,
  );
  const { fontScale } = useWindowDimensions();
  // iOS does not shrink a multiline input when its text is cleared from JavaScript.
  const emptyHeight = 2 * SPACING.md + 20 * Math.min(fontScale, MAX_FONT_SCALE);
  const body = draft.trim();
  const isValid = bodySchema.safeParse(body).success;

  function sendDraft() {
    outbox.sendMessage(threadId, body);
    setDraft(null);
  }

  return (
    <Stack gap="xs">
      {body !== '' && !isValid && (
        <Text role="alert" variant="caption" color="onErrorContainer">
          Messages can be up to {formatNumber(bodySchema.maxLength ?? 0)}{' '}
          characters. This one has {formatNumber(body.length)}.
        </Text>
      )}
      <Row align="flex-end">
        <Stack grow>
          <Input
            isRound
            multiline
            aria-label="Message"
            placeholder="Message"
            value={draft}
            onChangeText={text => setDraft(text || null)}
            style={
              draft === ''
                ? [styles.emptyInput, { height: emptyHeight }]
                : styles.input
            }
          />
        </Stack>
        <IconButton
          tone="primary"
          icon="arrow-up"
          label="Send"
          size={CONTROL_HEIGHT}
          isDisabled={!isValid}
          onPress={sendDraft}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 130 },
  emptyInput: { alignSelf: 'center' },
});
