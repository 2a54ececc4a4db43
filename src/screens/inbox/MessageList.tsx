import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type {
  Message,
  Participant,
  Thread,
} from '../../api/generated/types.gen';
import { loadNextPage, usePagedItems, type PagedQuery } from '../../api/paging';
import { IconCircle } from '../../components/IconCircle';
import { Stack } from '../../components/Layout';
import { NextPageStatus } from '../../components/states/NextPageStatus';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { getGroupEdges } from '../../utils/arrays';
import { formatTimestamp, getDateText } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { MessageRow } from './MessageRow';
import { listCounterparts, ROLE_LABELS } from './participants';
import { UnsentMessages } from './UnsentMessages';
import { useReadReceipts } from './useReadReceipts';
import { useUnsentMessages } from './useUnsentMessages';

function describeDelivery(
  message: Message,
  counterparts: Participant[],
): string {
  const readAt = counterparts.find(
    ({ lastReadSequence }) => lastReadSequence >= message.sequence,
  )?.lastReadAt;
  return readAt ? `Read ${formatTimestamp(readAt)}` : 'Sent';
}

/** Names the sender when the thread has more than one other speaker. */
function describeSender(
  { senderId, senderName }: Message,
  { participants }: Thread,
): string | undefined {
  const sender = participants.find(({ userId }) => userId === senderId);
  if (!sender) {
    return joinDetails(senderName, 'Former agent');
  }
  return participants.length > 2
    ? joinDetails(senderName, ROLE_LABELS[sender.role])
    : undefined;
}

export function MessageList({
  thread,
  query,
}: {
  thread: Thread;
  query: PagedQuery<Message>;
}) {
  const account = useAccount();
  const listRef = useRef<FlatList<Message>>(null);
  const messages = usePagedItems(query);
  const unsentMessages = useUnsentMessages(thread.id, messages);
  const myLatestMessage = messages.find(
    ({ senderId, kind }) => senderId === account.id && kind === 'text',
  );
  const unsentCount = unsentMessages.length;
  useReadReceipts(thread.id, messages[0]?.sequence);

  useEffect(() => {
    if (unsentCount > 0) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [unsentCount]);

  if (messages.length + unsentCount === 0) {
    return (
      <Stack
        grow
        gap="sm"
        align="center"
        justify="center"
        style={styles.content}
      >
        <IconCircle icon="hand-wave-outline" size={56} />
        <Text variant="heading" role="heading">
          Say hello
        </Text>
        <Text color="textMuted" align="center">
          Keep your conversation here, and never send money to someone you've
          met online.
        </Text>
      </Stack>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={message => message.id}
      initialNumToRender={16}
      windowSize={7}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: 120,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      onEndReached={() => loadNextPage(query)}
      // The list is inverted, so its header is at the bottom.
      ListHeaderComponent={
        unsentCount > 0 ? <UnsentMessages messages={unsentMessages} /> : null
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      renderItem={({ item: message, index }) => {
        const isMine = message.senderId === account.id;
        return (
          <MessageRow
            message={message}
            isMine={isMine}
            isFirstOfDay={
              getGroupEdges(messages, index, ({ sentAt }) =>
                getDateText(sentAt),
              ).isLast
            }
            senderLabel={isMine ? undefined : describeSender(message, thread)}
            deliveryMarker={
              message === myLatestMessage
                ? describeDelivery(
                    message,
                    listCounterparts(thread, account.id),
                  )
                : undefined
            }
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
