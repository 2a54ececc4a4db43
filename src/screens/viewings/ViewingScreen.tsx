import { useNavigation } from '@react-navigation/native';

import type { SlotStatus, Viewing } from '../../api/generated/types.gen';
import { zViewingNote } from '../../api/generated/zod.gen';
import { useSetViewingNote, useViewing } from '../../api/viewings';
import { HomeRow } from '../../components/homes/HomeRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { BuyerPills } from '../../components/people/BuyerPills';
import { PersonRow } from '../../components/people/PersonRow';
import { Pill } from '../../components/Pill';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { Tone } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate, formatTime } from '../../utils/dates';
import { ViewingActions } from './ViewingActions';
import { describeViewingAddress } from './ViewingRow';

const VIEWING_STATES: Record<SlotStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'neutral' },
  booked: { label: 'Booked', tone: 'success' },
  completed: { label: 'Viewed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

function NoteSheet({ slotId, note }: { slotId: string; note: string }) {
  const setViewingNoteMutation = useSetViewingNote();
  const successOptions = useSheetCompletion('Note saved');
  return (
    <TextSheet
      title="Private note"
      message="Only you can see this."
      label="Your note"
      placeholder="Questions to ask, or things to check"
      initialText={note}
      schema={zViewingNote.shape.note}
      confirmLabel="Save note"
      mutation={setViewingNoteMutation}
      onSubmit={text =>
        setViewingNoteMutation.mutate(
          { path: { slotId }, body: { note: text } },
          successOptions,
        )
      }
    />
  );
}

function BuyerRows({
  viewing: { id, buyerNote, feedback },
}: {
  viewing: Viewing;
}) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const note = buyerNote ?? '';
  return (
    <Section isList>
      <ListRow
        icon="note-text-outline"
        title="Private note"
        subtitle={note || 'Add questions to ask, or things to check'}
        hasDivider={feedback !== null}
        onPress={() => openSheet(<NoteSheet slotId={id} note={note} />)}
      />
      {feedback && (
        <ListRow
          icon="star-outline"
          title="Your feedback"
          subtitle={`${feedback.rating} out of 5`}
          onPress={() => navigation.navigate('FeedbackForm', { slotId: id })}
        />
      )}
    </Section>
  );
}

function ViewingDetails({ viewing }: { viewing: Viewing }) {
  const { buyer, status } = viewing;
  const isBuyer = useAccount().id === viewing.bookedBy;
  return (
    <>
      <Section
        title={formatDate(viewing.date, 'longDay')}
        trailing={<Pill {...VIEWING_STATES[status]} />}
      >
        <Text variant="display">
          {viewing.startTime} to {formatTime(viewing.endsAt)}
        </Text>
        {viewing.cancelledByRole && (
          <Notice
            tone="warning"
            icon="calendar-remove-outline"
            title={`Cancelled by the ${viewing.cancelledByRole}`}
            message={viewing.cancellationReason}
          />
        )}
        {status === 'booked' && !viewing.allowedActions.includes('cancel') && (
          <Notice
            icon="clock-outline"
            title="Need to change or cancel?"
            message={ERROR_MESSAGES.cancellation_closed}
          />
        )}
        <ViewingActions viewing={viewing} />
      </Section>
      <Section isList>
        <HomeRow
          home={viewing.home}
          subtitle={describeViewingAddress(viewing.home)}
        />
      </Section>
      {isBuyer && <BuyerRows viewing={viewing} />}
      {!isBuyer && buyer && (
        <Section isList>
          <PersonRow
            person={buyer}
            subtitle={viewing.isBuyerInterested ? 'On your list' : 'Buyer'}
          >
            <BuyerPills position={buyer} pullOutCount={buyer.pullOutCount} />
          </PersonRow>
        </Section>
      )}
    </>
  );
}

export function ViewingScreen({ route }: ScreenProps<'Viewing'>) {
  const viewingQuery = useViewing(route.params.slotId);
  return (
    <Screen>
      <Header title="Viewing" />
      <QueryContent query={viewingQuery}>
        {viewing => (
          <ScrollBody query={viewingQuery}>
            <ViewingDetails viewing={viewing} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
