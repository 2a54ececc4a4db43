import type { Sale, SaleStep } from '../../api/generated/types.gen';
import { useSetSaleStep } from '../../api/sales';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { SALE_STEP_LABELS } from '../../constants/labels';
import { useToasts } from '../../contexts/ToastContext';
import { formatDate } from '../../utils/dates';

const STEP_HINTS: Record<SaleStep, string> = {
  conveyancers_instructed: 'Each side appoints a solicitor or conveyancer',
  searches: 'Local, water and environmental checks',
  survey: "The buyer's surveyor inspects the home",
  mortgage_offer: 'The lender confirms the loan, if there is one',
  exchange: 'Contracts are signed and the sale is binding',
  completion: 'The money moves and the keys change hands',
};

export function SaleSteps({ sale }: { sale: Sale }) {
  const { showError } = useToasts();
  const setSaleStepMutation = useSetSaleStep();
  const savingStep = setSaleStepMutation.isPending
    ? setSaleStepMutation.variables.body.step
    : null;
  const canUpdate = sale.allowedActions.includes('update');
  return (
    <Section
      isList
      title="Progress"
      trailing={canUpdate ? 'Either side can tick a step' : undefined}
    >
      {sale.steps.map(({ step, completedAt }, index) => (
        <Touchable
          key={step}
          role="checkbox"
          aria-checked={completedAt !== null}
          disabled={!canUpdate}
          onPress={() =>
            setSaleStepMutation.mutate(
              {
                path: { saleId: sale.id },
                body: { step, isComplete: !completedAt },
              },
              { onError: showError },
            )
          }
        >
          <ListRow
            leading={
              <Icon
                name={completedAt ? 'check-circle' : 'circle-outline'}
                size={28}
                color={completedAt ? 'primary' : 'outline'}
              />
            }
            title={SALE_STEP_LABELS[step]}
            trailing={step === savingStep && <Pill label="Saving…" />}
            subtitle={
              completedAt ? `Done ${formatDate(completedAt)}` : STEP_HINTS[step]
            }
            hasDivider={index < sale.steps.length - 1}
          />
        </Touchable>
      ))}
    </Section>
  );
}
