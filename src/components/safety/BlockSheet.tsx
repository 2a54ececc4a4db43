import type { Person } from '../../api/generated/types.gen';
import { useBlockUser } from '../../api/safety';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItem } from '../sheets/MenuSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';

function BlockSheet({ person }: { person: Person }) {
  const blockUserMutation = useBlockUser();
  const successOptions = useSheetCompletion(`${person.displayName} is blocked`);
  return (
    <ConfirmSheet
      isDestructive
      title={`Block ${person.displayName}?`}
      message="Neither of you will be able to message, follow, book with or make offers to the other. Viewings and open offers between you are cancelled. An agreed sale continues until one of you ends it."
      confirmLabel="Block"
      mutation={blockUserMutation}
      onConfirm={() =>
        blockUserMutation.mutate(
          { path: { userId: person.id } },
          successOptions,
        )
      }
    />
  );
}

export function createBlockMenuItem(person: Person): MenuItem {
  return {
    title: `Block ${person.displayName}`,
    icon: 'cancel',
    tone: 'error',
    sheet: <BlockSheet person={person} />,
  };
}
