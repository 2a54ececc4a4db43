import type { ProfileMark } from '../../api/generated/types.gen';
import { zDisputeRequest } from '../../api/generated/zod.gen';
import { useDisputeMark } from '../../api/pullOutMarks';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useSheets } from '../../contexts/SheetContext';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

function DisputeSheet({ markId }: { markId: string }) {
  const disputeMarkMutation = useDisputeMark();
  const successOptions = useSheetCompletion("Thanks. We'll review the mark.");
  return (
    <TextSheet
      title="Dispute this mark"
      message="It shows as disputed straight away, and Fanlight will review it."
      label="What happened?"
      schema={zDisputeRequest.shape.details}
      confirmLabel="Send dispute"
      mutation={disputeMarkMutation}
      onSubmit={details =>
        disputeMarkMutation.mutate(
          { path: { markId }, body: { details } },
          successOptions,
        )
      }
    />
  );
}

export function ProfileMarks({
  marks,
  isOwnProfile,
}: {
  marks: ProfileMark[];
  isOwnProfile: boolean;
}) {
  const { openSheet } = useSheets();
  return (
    <Section
      title="Pull-outs"
      trailing={
        <Pill
          label={formatCount(marks.length, 'mark')}
          tone={marks.length > 0 ? 'error' : 'success'}
        />
      }
    >
      <Stack>
        {marks.length === 0 && (
          <ListRow icon="check" title="No pull-outs recorded" />
        )}
        {marks.map(mark => (
          <ListRow
            key={mark.id}
            icon="flag-outline"
            tone="error"
            title="Pulled out of an agreed sale"
            subtitle={joinDetails(
              formatDate(mark.createdAt, 'full'),
              mark.isDisputed && 'Disputed',
              mark.note && `“${mark.note}”`,
            )}
            trailing={
              isOwnProfile &&
              !mark.isDisputed && (
                <TextButton
                  label="Dispute"
                  onPress={() => openSheet(<DisputeSheet markId={mark.id} />)}
                />
              )
            }
          />
        ))}
      </Stack>
      <Text variant="caption" color="textMuted">
        Only a seller who accepted this buyer's offer can add a mark. Buyers can
        dispute one.
      </Text>
    </Section>
  );
}
