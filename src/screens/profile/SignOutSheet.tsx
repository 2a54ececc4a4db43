import { useSignOut } from '../../api/auth';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSession } from '../../contexts/SessionContext';

export function SignOutSheet() {
  const { endSession } = useSession();
  const signOutMutation = useSignOut();
  return (
    <ConfirmSheet
      isDestructive
      title="Sign out?"
      message="Unsaved drafts, unsent messages and offline copies are removed from this phone."
      confirmLabel="Sign out"
      mutation={signOutMutation}
      onConfirm={() => signOutMutation.mutate({})}
    >
      {signOutMutation.isError && (
        <Button
          tone="secondary"
          label="Clear this phone without connecting"
          onPress={() => void endSession()}
        />
      )}
    </ConfirmSheet>
  );
}
