import { useState } from 'react';

import { useHome, useUpdateHome } from '../../api/homes';
import { useDeleteDaySlots, useSchedule } from '../../api/slots';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { InlineSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { DayStrip } from './DayStrip';
import { ScheduleSlotRow } from './ScheduleSlotRow';
import { ViewingRequestCard } from './ViewingRequestCard';

const NOTICE_OPTIONS = [0, 2, 12, 24, 48];

function ClearDaySheet({ homeId, date }: { homeId: string; date: string }) {
  const deleteDaySlotsMutation = useDeleteDaySlots();
  const successOptions = useSheetCompletion('Open times removed');
  return (
    <ConfirmSheet
      isDestructive
      title={`Clear ${formatDate(date, 'longDay')}?`}
      message="Every open time on this day is removed. Booked viewings stay."
      confirmLabel="Remove open times"
      mutation={deleteDaySlotsMutation}
      onConfirm={() =>
        deleteDaySlotsMutation.mutate(
          { path: { homeId }, query: { date } },
          successOptions,
        )
      }
    />
  );
}

function MinimumNotice({ homeId, hours }: { homeId: string; hours: number }) {
  const { showError } = useToasts();
  const updateHomeMutation = useUpdateHome();
  return (
    <Section>
      <ChoiceField
        isJustified
        label="Minimum notice"
        hint="Buyers can't book a time that's sooner than this."
        options={NOTICE_OPTIONS}
        getLabel={option => (option ? `${option} hrs` : 'None')}
        value={hours}
        onChange={minNoticeHours =>
          updateHomeMutation.mutate(
            { path: { homeId }, body: { minNoticeHours } },
            { onError: showError },
          )
        }
      />
    </Section>
  );
}

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>) {
  const { homeId } = route.params;
  const { openSheet } = useSheets();
  const [date, setDate] = useState<string>();
  const home = useHome(homeId).data;
  const scheduleQuery = useSchedule(homeId, date);
  const addAction = home?.allowedActions.includes('add_slots')
    ? {
        label: 'Add viewing times',
        onPress: () => navigation.navigate('AddSlots', { homeId }),
      }
    : undefined;

  return (
    <Screen>
      <Header
        title="Viewings"
        subtitle={home?.addressLine}
        trailing={
          addAction &&
          scheduleQuery.data?.selectedDate && (
            <IconButton icon="plus" {...addAction} />
          )
        }
      />
      <QueryContent query={scheduleQuery}>
        {({ days, selectedDate, slots, viewingRequests, minNoticeHours }) => (
          <ScrollBody query={scheduleQuery}>
            {viewingRequests.map(request => (
              <ViewingRequestCard key={request.id} request={request} />
            ))}
            {selectedDate ? (
              <>
                <Section title={formatDate(selectedDate, 'longDay')}>
                  <DayStrip
                    days={days}
                    selectedDate={
                      scheduleQuery.isPlaceholderData ? date : selectedDate
                    }
                    describeDay={day =>
                      `${day.bookedCount} of ${day.bookedCount + day.openCount}`
                    }
                    onSelect={setDate}
                  />
                  {scheduleQuery.isPlaceholderData ? (
                    <InlineSkeleton />
                  ) : (
                    slots.map(slot => (
                      <ScheduleSlotRow key={slot.id} slot={slot} />
                    ))
                  )}
                  {slots.some(slot =>
                    slot.allowedActions.includes('remove'),
                  ) && (
                    <TextButton
                      label="Remove this day's open times"
                      color="onErrorContainer"
                      onPress={() =>
                        openSheet(
                          <ClearDaySheet homeId={homeId} date={selectedDate} />,
                        )
                      }
                    />
                  )}
                </Section>
                <MinimumNotice homeId={homeId} hours={minNoticeHours} />
              </>
            ) : (
              <EmptyState
                illustration="calendar"
                title="No viewing times yet"
                message="Say when you're free, and buyers book themselves in while the home is on the market."
                action={addAction}
              />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
