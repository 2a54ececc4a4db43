import { useState } from 'react';

import { getErrorCode } from '../../api/errors';
import type { Schedule, Slot } from '../../api/generated/types.gen';
import { useSchedule } from '../../api/slots';
import { useBookSlot } from '../../api/viewings';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { InlineSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate, formatDateTime } from '../../utils/dates';
import { getHomeTitle, getSellerName } from '../../utils/homeText';
import { BookableTimes } from './BookableTimes';
import { DayStrip } from './DayStrip';
import { describeNearestSlot } from './nearestSlot';
import { SuggestTimeSheet } from './SuggestTimeSheet';

function BookingNotices({
  schedule: { bookingRefusal, bookingOpensAt, myBooking },
}: {
  schedule: Schedule;
}) {
  return (
    <>
      {bookingRefusal && (
        <Notice
          tone="info"
          icon="information-outline"
          title={
            bookingOpensAt
              ? `Booking opens ${formatDateTime(bookingOpensAt)}`
              : undefined
          }
          message={ERROR_MESSAGES[bookingRefusal]}
        />
      )}
      {myBooking && (
        <Notice
          icon="calendar-check-outline"
          message={`You keep ${formatDateTime(myBooking.startsAt)} until a new time is booked.`}
        />
      )}
    </>
  );
}

function SuggestionRow({
  schedule: {
    home,
    viewingRequests: [request],
  },
}: {
  schedule: Schedule;
}) {
  const { openSheet } = useSheets();
  return (
    <Section isList>
      <ListRow
        icon="calendar-edit"
        title={
          request
            ? `You suggested ${formatDateTime(request.startsAt)}`
            : 'None of these work?'
        }
        subtitle={
          request
            ? 'Awaiting reply. Tap to suggest another time.'
            : `Suggest a time to ${getSellerName(home)}`
        }
        onPress={() => openSheet(<SuggestTimeSheet homeId={home.id} />)}
      />
    </Section>
  );
}

export function BookViewingScreen({
  navigation,
  route,
}: ScreenProps<'BookViewing'>) {
  const { homeId } = route.params;
  const { showSuccess, showError } = useToasts();
  const { haptics } = useServices();
  const [date, setDate] = useState<string>();
  const [takenSlot, setTakenSlot] = useState<Slot | null>(null);
  const scheduleQuery = useSchedule(homeId, date);
  const bookSlotMutation = useBookSlot();
  const home = scheduleQuery.data?.home;
  const replacesSlotId = scheduleQuery.data?.myBooking?.id;

  function showMyViewings() {
    showSuccess(replacesSlotId ? 'Viewing moved' : 'Viewing booked');
    navigation.popTo('MyViewings');
  }

  function requestBooking(slot: Slot) {
    function reportFailure(error: unknown) {
      if (getErrorCode(error) !== 'slot_taken') {
        setTakenSlot(null);
        showError(error);
        return;
      }
      haptics.triggerFeedback('error');
      setTakenSlot(slot);
    }
    bookSlotMutation.mutate(
      { path: { slotId: slot.id }, body: { replacesSlotId } },
      { onSuccess: showMyViewings, onError: reportFailure },
    );
  }

  const takenNotice = takenSlot && bookSlotMutation.isError && (
    <Notice
      isAlert
      tone="warning"
      icon="clock-alert-outline"
      title={ERROR_MESSAGES.slot_taken}
      message={describeNearestSlot(takenSlot, scheduleQuery.data?.slots ?? [])}
    />
  );

  return (
    <Screen>
      <Header
        title={replacesSlotId ? 'Change time' : 'Book a viewing'}
        subtitle={home && getHomeTitle(home)}
      />
      <QueryContent query={scheduleQuery}>
        {schedule => (
          <ScrollBody
            // A lost race returns to the top, where its notice is.
            key={takenSlot?.id}
            query={scheduleQuery}
          >
            {schedule.selectedDate ? (
              <>
                <Section
                  title={formatDate(schedule.selectedDate, 'month')}
                  trailing="UK time"
                >
                  <DayStrip
                    days={schedule.days}
                    selectedDate={
                      scheduleQuery.isPlaceholderData
                        ? date
                        : schedule.selectedDate
                    }
                    describeDay={day => `${day.openCount} free`}
                    onSelect={nextDate => {
                      setDate(nextDate);
                      bookSlotMutation.reset();
                    }}
                  />
                </Section>
                <Section>
                  {takenNotice}
                  <BookingNotices schedule={schedule} />
                  {scheduleQuery.isPlaceholderData ? (
                    <InlineSkeleton />
                  ) : (
                    <BookableTimes
                      slots={schedule.slots}
                      bookingSlotId={
                        bookSlotMutation.isPending
                          ? bookSlotMutation.variables.path.slotId
                          : null
                      }
                      onBook={requestBooking}
                    />
                  )}
                  <Text variant="caption" color="textMuted">
                    Tap a time to book it. You can cancel up to 2 hours before.
                  </Text>
                </Section>
              </>
            ) : (
              <>
                {(takenSlot ?? schedule.bookingRefusal) && (
                  <Section>
                    {takenNotice}
                    <BookingNotices schedule={schedule} />
                  </Section>
                )}
                <EmptyState
                  illustration="calendar"
                  title="No free times just now"
                  message="Save the home and we'll tell you when the seller adds some."
                />
              </>
            )}
            {!schedule.bookingRefusal && <SuggestionRow schedule={schedule} />}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
