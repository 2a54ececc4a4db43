import { useEffect, useMemo } from 'react';

import type { Message } from '../../api/generated/types.gen';
import {
  OUTBOX_STORAGE_KEY,
  outboxSchema,
  type UnsentMessage,
} from '../../api/socket/MessageOutbox';
import { useChat } from '../../contexts/ChatContext';
import { useStoredState } from '../../contexts/useStoredState';

/** Lists the thread's unsent messages. One that is in `storedMessages` lost only its acknowledgement. */
export function useUnsentMessages(
  threadId: string,
  storedMessages: Message[],
): UnsentMessage[] {
  const { outbox } = useChat();
  const [unsentMessages] = useStoredState(OUTBOX_STORAGE_KEY, outboxSchema);
  const storedClientIds = useMemo(
    () => new Set(storedMessages.map(message => message.clientId)),
    [storedMessages],
  );

  useEffect(() => {
    for (const { clientId } of unsentMessages ?? []) {
      if (storedClientIds.has(clientId)) {
        outbox.removeMessage(clientId);
      }
    }
  }, [outbox, storedClientIds, unsentMessages]);

  return (unsentMessages ?? []).filter(
    message =>
      message.threadId === threadId && !storedClientIds.has(message.clientId),
  );
}
