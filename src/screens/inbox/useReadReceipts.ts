import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useChat } from '../../contexts/ChatContext';

/** Tells the server that the thread is read, whenever its latest message is on screen. */
export function useReadReceipts(
  threadId: string,
  latestSequence: number | undefined,
): void {
  const { socket } = useChat();
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused || latestSequence === undefined) {
      return;
    }
    function sendReceipt() {
      if (socket.connected && focusManager.isFocused()) {
        socket.emit('message.read', { threadId });
      }
    }
    sendReceipt();
    socket.on('connect', sendReceipt);
    const unsubscribeFromForeground = focusManager.subscribe(sendReceipt);
    return () => {
      socket.off('connect', sendReceipt);
      unsubscribeFromForeground();
    };
  }, [isScreenFocused, latestSequence, socket, threadId]);
}
