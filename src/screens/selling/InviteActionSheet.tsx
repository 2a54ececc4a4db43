import { useNavigation } from '@react-navigation/native';

import { useInviteAction } from '../../api/agents';
import type { InviteAction } from '../../api/generated/types.gen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheets } from '../../contexts/SheetContext';

export const INVITE_ACTION_TEXTS: Record<
  InviteAction,
  { title: string; confirmLabel: string; message: string }
> = {
  accept: {
    title: 'Represent this home?',
    confirmLabel: 'Accept',
    message:
      "The listing will show your name and agency. You'll share its viewings, offers and conversations with the owner.",
  },
  decline: {
    title: 'Decline this invitation?',
    confirmLabel: 'Decline',
    message: 'The owner is told, and can invite another agent.',
  },
  revoke: {
    title: 'Revoke this invitation?',
    confirmLabel: 'Revoke',
    message:
      'The agent loses access to your home and its conversations straight away. Viewings and offers stand.',
  },
  resign: {
    title: 'Stop representing this home?',
    confirmLabel: 'Resign',
    message:
      'You lose access to it and its conversations straight away. The owner keeps its viewings and offers.',
  },
};

export function InviteActionSheet({
  inviteId,
  action,
}: {
  inviteId: string;
  action: InviteAction;
}) {
  const navigation = useNavigation();
  const { closeSheet } = useSheets();
  const mutation = useInviteAction(action);

  function handleSuccess() {
    closeSheet();
    if (action === 'resign') {
      navigation.navigate('Tabs', { screen: 'MyHomes' }, { pop: true });
    }
  }

  return (
    <ConfirmSheet
      {...INVITE_ACTION_TEXTS[action]}
      isDestructive={action !== 'accept'}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ path: { inviteId } }, { onSuccess: handleSuccess })
      }
    />
  );
}
