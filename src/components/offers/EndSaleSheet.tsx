import { useState } from 'react';

import type { PartyRole } from '../../api/generated/types.gen';
import { zPartyRole, zSaleCancellation } from '../../api/generated/zod.gen';
import { useCancelSale } from '../../api/sales';
import { ChoiceField } from '../forms/ChoiceField';
import { TextSheet } from '../sheets/TextSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';

export function EndSaleSheet({
  homeId,
  myRole,
}: {
  homeId: string;
  myRole: PartyRole;
}) {
  const cancelSale = useCancelSale();
  const completion = useSheetCompletion('The sale has ended');
  const [pulledOutRole, setPulledOutRole] = useState<PartyRole | null>(
    myRole === 'buyer' ? 'buyer' : null,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  function endSale(reason: string) {
    setIsSubmitted(true);
    if (pulledOutRole) {
      cancelSale.mutate(
        { path: { homeId }, body: { reason, pulledOutRole } },
        completion,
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
      mutation={cancelSale}
      onSubmit={endSale}
    >
      {myRole === 'seller' && (
        <ChoiceField
          isJustified
          label="Who pulled out?"
          options={zPartyRole.options}
          getLabel={role => (role === 'buyer' ? 'The buyer' : 'We did')}
          value={pulledOutRole}
          onChange={setPulledOutRole}
          error={
            isSubmitted && !pulledOutRole ? 'Choose who pulled out.' : undefined
          }
        />
      )}
    </TextSheet>
  );
}
