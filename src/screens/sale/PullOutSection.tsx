import { useNavigation } from '@react-navigation/native';

import type { Sale } from '../../api/generated/types.gen';
import { zMarkRequest } from '../../api/generated/zod.gen';
import { useCreateMark, useRetractMark } from '../../api/pullOutMarks';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { Text } from '../../components/Text';
import { useSheets } from '../../contexts/SheetContext';
import { formatDate } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';

function MarkSheet({ sale }: { sale: Sale }) {
  const createMarkMutation = useCreateMark();
  const successOptions = useSheetCompletion('Pull-out recorded');
  const saleConsequence =
    sale.status === 'in_progress'
      ? ' The sale ends and your home goes back on the market.'
      : '';
  return (
    <TextSheet
      isDestructive
      title={`Did ${getFirstName(sale.buyer.displayName)} pull out?`}
      message={`A dated mark appears on their public profile, and they can dispute it.${saleConsequence}`}
      label="What happened? (optional)"
      placeholder="The buyer sees this note. Other people don't."
      schema={zMarkRequest.shape.note.unwrap()}
      confirmLabel="Add the mark"
      mutation={createMarkMutation}
      onSubmit={note =>
        createMarkMutation.mutate(
          {
            path: { homeId: sale.homeId },
            body: { buyerId: sale.buyer.id, note },
          },
          successOptions,
        )
      }
    />
  );
}

function RetractSheet({ markId }: { markId: string }) {
  const retractMarkMutation = useRetractMark();
  const successOptions = useSheetCompletion('Mark retracted');
  return (
    <ConfirmSheet
      title="Retract this mark?"
      message="It's removed from the buyer's profile, and you can't add it again."
      confirmLabel="Retract mark"
      mutation={retractMarkMutation}
      onConfirm={() =>
        retractMarkMutation.mutate({ path: { markId } }, successOptions)
      }
    />
  );
}

export function PullOutSection({ sale }: { sale: Sale }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const mark = sale.pullOutMark;

  if (mark) {
    return (
      <Section
        title="Pull-out mark"
        trailing={joinDetails(
          formatDate(mark.createdAt),
          mark.isDisputed && 'Disputed',
        )}
      >
        {mark.note !== '' && <Text color="textMuted">“{mark.note}”</Text>}
        {sale.myRole === 'seller' ? (
          <Button
            tone="secondary"
            label="Retract"
            onPress={() => openSheet(<RetractSheet markId={mark.id} />)}
          />
        ) : (
          <Button
            tone="secondary"
            label="See it on your profile"
            onPress={() =>
              navigation.navigate('PublicProfile', { userId: mark.buyerId })
            }
          />
        )}
      </Section>
    );
  }
  return (
    sale.allowedActions.includes('mark_pull_out') && (
      <Section isList>
        <ListRow
          icon="flag-outline"
          tone="error"
          title="Mark the buyer as pulled out"
          onPress={() => openSheet(<MarkSheet sale={sale} />)}
        />
      </Section>
    )
  );
}
