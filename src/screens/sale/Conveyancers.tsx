import type { PartyRole, Sale } from '../../api/generated/types.gen';
import { zConveyancerUpdate } from '../../api/generated/zod.gen';
import { useSetConveyancer } from '../../api/sales';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { useSheets } from '../../contexts/SheetContext';

function ConveyancerSheet({
  saleId,
  conveyancer,
}: {
  saleId: string;
  conveyancer: string;
}) {
  const setConveyancerMutation = useSetConveyancer();
  const successOptions = useSheetCompletion('Conveyancer saved');
  return (
    <TextSheet
      title="Your conveyancer"
      message="The other side will pass this to theirs."
      label="Firm and contact"
      initialText={conveyancer}
      schema={zConveyancerUpdate.shape.conveyancer}
      confirmLabel="Save"
      mutation={setConveyancerMutation}
      onSubmit={text =>
        setConveyancerMutation.mutate(
          { path: { saleId }, body: { conveyancer: text } },
          successOptions,
        )
      }
    />
  );
}

export function Conveyancers({ sale }: { sale: Sale }) {
  const { openSheet } = useSheets();

  function renderConveyancer(role: PartyRole, conveyancer: string) {
    const isMine = role === sale.myRole;
    const canEdit = isMine && sale.allowedActions.includes('update');
    return (
      <ListRow
        icon="scale-balance"
        title={isMine ? 'Yours' : `The ${role}'s`}
        subtitle={conveyancer || 'Not added yet'}
        hasDivider={role === 'buyer'}
        onPress={
          canEdit
            ? () =>
                openSheet(
                  <ConveyancerSheet
                    saleId={sale.id}
                    conveyancer={conveyancer}
                  />,
                )
            : undefined
        }
      />
    );
  }

  return (
    <Section isList title="Conveyancers">
      {renderConveyancer('buyer', sale.buyerConveyancer)}
      {renderConveyancer('seller', sale.sellerConveyancer)}
    </Section>
  );
}
