import { useWithdrawInterest } from '../../api/interests';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';

export function WithdrawInterestSheet({ homeId }: { homeId: string }) {
  const withdrawInterestMutation = useWithdrawInterest();
  const successOptions = useSheetCompletion(
    "You've stopped following this home",
  );
  return (
    <ConfirmSheet
      isDestructive
      title="Stop following?"
      message="You'll leave the owner's list, and won't hear when this home goes on sale."
      confirmLabel="Stop following"
      mutation={withdrawInterestMutation}
      onConfirm={() =>
        withdrawInterestMutation.mutate({ path: { homeId } }, successOptions)
      }
    />
  );
}
