import type { PartyRole } from '../../api/generated/types.gen';
import { zSaleCancellation } from '../../api/generated/zod.gen';
import { useCancelSale } from '../../api/sales';
import { TextSheet } from '../sheets/TextSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';
import { usePulledOutRoleField } from './usePulledOutRoleField';

export function EndSaleSheet({
  homeId,
  myRole,
}: {
  homeId: string;
  myRole: PartyRole;
}) {
  const cancelSaleMutation = useCancelSale();
  const successOptions = useSheetCompletion('The sale has ended');
  const { roleField, requireRole } = usePulledOutRoleField();

  function endSale(reason: string) {
    const pulledOutRole = myRole === 'buyer' ? myRole : requireRole();
    if (pulledOutRole) {
      cancelSaleMutation.mutate(
        { path: { homeId }, body: { reason, pulledOutRole } },
        successOptions,
      );
    }
  }

  return (
    <TextSheet
      isDestructive
      title={
        myRole === 'buyer' ? 'Pull out of this sale?' : 'Sale fell through'
      }
      message={
        myRole === 'buyer'
          ? 'The home goes back on the market, and the seller may add a pull-out mark to your profile.'
          : 'The sale ends, the buyer is told, and the home goes back on the market.'
      }
      label="Reason (optional)"
      placeholder="The other side will see this"
      schema={zSaleCancellation.shape.reason.unwrap()}
      confirmLabel="End the sale"
      mutation={cancelSaleMutation}
      onSubmit={endSale}
    >
      {myRole === 'seller' && roleField}
    </TextSheet>
  );
}
