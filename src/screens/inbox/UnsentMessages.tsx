import { StyleSheet } from 'react-native';

import type { UnsentMessage } from '../../api/socket/MessageOutbox';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { SPACING } from '../../constants/theme';
import { useChat } from '../../contexts/ChatContext';
import { useConnectivity } from '../../contexts/ConnectivityContext';
import { useToasts } from '../../contexts/ToastContext';
import { Bubble } from './Bubble';

function FailureMarker({ message }: { message: UnsentMessage }) {
  const { outbox, socket } = useChat();
  const { showFailure } = useToasts();
  const isOffline = useConnectivity() === 'offline';

  function retryMessage() {
    if (!socket.connected) {
      showFailure(ERROR_MESSAGES[isOffline ? 'offline' : 'unreachable']);
    }
    outbox.retryMessage(message);
  }

  return (
    <Stack align="flex-end">
      {message.errorCode && (
        <Text variant="label" color="onErrorContainer" align="right">
          {ERROR_MESSAGES[message.errorCode]}
        </Text>
      )}
      <Row gap="xs" style={styles.marker}>
        <Icon name="alert-circle-outline" size={16} color="onErrorContainer" />
        <Text role="alert" variant="caption" color="onErrorContainer">
          Not sent
        </Text>
        <TextButton
          label="Retry"
          variant="captionStrong"
          color="onErrorContainer"
          onPress={retryMessage}
        />
        <TextButton
          label="Delete"
          variant="caption"
          color="textMuted"
          onPress={() => outbox.removeMessage(message.clientId)}
        />
      </Row>
    </Stack>
  );
}

export function UnsentMessages({ messages }: { messages: UnsentMessage[] }) {
  return (
    <Stack gap="sm">
      {messages.map(message => (
        <Bubble
          key={message.clientId}
          body={message.body}
          variant={message.status === 'failed' ? 'failed' : 'outgoing'}
        >
          {message.status === 'failed' ? (
            <FailureMarker message={message} />
          ) : (
            <Text variant="label" color="textMuted">
              Sending…
            </Text>
          )}
        </Bubble>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ marker: { marginVertical: -SPACING.sm } });
