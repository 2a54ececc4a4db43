import type { Person } from '../../api/generated/types.gen';
import { useUnblockUser } from '../../api/safety';
import { useToasts } from '../../contexts/ToastContext';
import { Button } from '../Button';

export function UnblockButton({ person }: { person: Person }) {
  const { showError } = useToasts();
  const unblockUserMutation = useUnblockUser();
  return (
    <Button
      isCompact
      tone="secondary"
      label="Unblock"
      accessibilityLabel={`Unblock ${person.displayName}`}
      isLoading={unblockUserMutation.isPending}
      onPress={() =>
        unblockUserMutation.mutate(
          { path: { userId: person.id } },
          { onError: showError },
        )
      }
    />
  );
}
