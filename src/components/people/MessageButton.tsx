import { useNavigation } from '@react-navigation/native';

import { useOpenThread } from '../../api/threads';
import { useToasts } from '../../contexts/ToastContext';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface MessageButtonProps {
  homeId: string;
  /** Given by a seller. Without it, a seller opens the thread between owner and agent. */
  buyerId?: string;
  label: string;
  /** Shows a round icon of this size in place of the label. */
  iconSize?: number;
}

export function MessageButton({
  homeId,
  buyerId,
  label,
  iconSize,
}: MessageButtonProps) {
  const navigation = useNavigation();
  const { showError } = useToasts();
  const openThreadMutation = useOpenThread();

  function openConversation() {
    openThreadMutation.mutate(
      { path: { homeId }, body: { buyerId } },
      {
        onSuccess: thread =>
          navigation.navigate('Conversation', { threadId: thread.id }),
        onError: showError,
      },
    );
  }

  const props = {
    icon: 'message-outline',
    label,
    isLoading: openThreadMutation.isPending,
    onPress: openConversation,
  } as const;
  return iconSize ? (
    <IconButton {...props} size={iconSize} />
  ) : (
    <Button {...props} grow tone="secondary" />
  );
}
