import { useUpdateAccount } from '../../api/accounts';
import type { AccountUpdate } from '../../api/generated/types.gen';
import { zChainPosition, zFunding } from '../../api/generated/zod.gen';
import { CHAIN_POSITION_LABELS, FUNDING_LABELS } from '../../constants/labels';
import { useAccount } from '../../contexts/AccountContext';
import { ChoiceField } from '../forms/ChoiceField';
import { ErrorNotice } from '../Notice';

const CHAIN_OPTION_LABELS = {
  ...CHAIN_POSITION_LABELS,
  nothing_to_sell: 'Nothing to sell',
};

/** Saves each choice to the account as it is made. */
export function BuyingPositionFields() {
  const account = useAccount();
  const updateAccountMutation = useUpdateAccount();
  const position = {
    ...account,
    ...(updateAccountMutation.isPending &&
      updateAccountMutation.variables.body),
  };
  const savePosition = (body: AccountUpdate) =>
    updateAccountMutation.mutate({ body });
  return (
    <>
      <ChoiceField
        label="How will you pay?"
        options={zFunding.options}
        getLabel={funding => FUNDING_LABELS[funding]}
        value={position.funding}
        onChange={funding => savePosition({ funding })}
        onClear={() => savePosition({ funding: null })}
      />
      <ChoiceField
        label="Do you have a home to sell?"
        options={zChainPosition.options}
        getLabel={chainPosition => CHAIN_OPTION_LABELS[chainPosition]}
        value={position.chainPosition}
        onChange={chainPosition => savePosition({ chainPosition })}
        onClear={() => savePosition({ chainPosition: null })}
      />
      <ErrorNotice error={updateAccountMutation.error} />
    </>
  );
}
