import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { SeriesRequest } from '../../api/generated/types.gen';
import { useCreateSlotSeries, useSeriesPreview } from '../../api/slots';
import { Button } from '../../components/Button';
import { Chip } from '../../components/forms/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Field } from '../../components/forms/Field';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { toggleItem } from '../../utils/arrays';
import { getDateFromToday } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { DateTimeFields } from './DateTimeFields';
import { DurationField } from './DurationField';
import { SeriesPreview } from './SeriesPreview';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const GAP_OPTIONS = [0, 5, 10, 15, 30];
const SATURDAY = 6;

function createDefaultSeries(): SeriesRequest {
  return {
    startDate: getDateFromToday(1),
    endDate: getDateFromToday(28),
    weekdays: [SATURDAY],
    startTime: '10:00',
    endTime: '14:15',
    durationMin: 30,
    gapMinutes: 15,
  };
}

function findSeriesError({
  weekdays,
  startTime,
  endTime,
  startDate,
  endDate,
}: SeriesRequest): string | null {
  if (weekdays.length === 0) {
    return 'Choose at least one day.';
  }
  if (endTime <= startTime) {
    return 'The finish time must be after the start time.';
  }
  return endDate < startDate
    ? "The last date can't be before the first."
    : null;
}

export function SeriesForm({
  homeId,
  onAdded,
}: {
  homeId: string;
  onAdded: (slotCount: number) => void;
}) {
  const [series, setSeries] = useState(createDefaultSeries);
  const seriesError = findSeriesError(series);
  const previewQuery = useSeriesPreview(homeId, series, seriesError === null);
  const createSlotSeriesMutation = useCreateSlotSeries();
  const preview =
    seriesError === null && !previewQuery.isError
      ? previewQuery.data
      : undefined;
  const slotCount = preview?.createdSlots.length ?? 0;
  const updateSeries = (changes: Partial<SeriesRequest>) =>
    setSeries({ ...series, ...changes });

  return (
    <>
      <ScrollBody>
        <Section>
          <Field label="Days">
            <Row>
              {WEEKDAY_NAMES.map((name, index) => (
                <Stack key={name} grow>
                  <Chip
                    grow
                    role="checkbox"
                    label={name.charAt(0)}
                    accessibilityLabel={name}
                    isSelected={series.weekdays.includes(index + 1)}
                    onPress={() =>
                      updateSeries({
                        weekdays: toggleItem(series.weekdays, index + 1),
                      })
                    }
                  />
                </Stack>
              ))}
            </Row>
            <DateTimeFields
              fields={[
                {
                  label: 'From',
                  mode: 'time',
                  value: series.startTime,
                  onChange: startTime => updateSeries({ startTime }),
                },
                {
                  label: 'To',
                  mode: 'time',
                  value: series.endTime,
                  onChange: endTime => updateSeries({ endTime }),
                },
              ]}
            />
            <DateTimeFields
              fields={[
                {
                  label: 'Starting',
                  mode: 'date',
                  value: series.startDate,
                  onChange: startDate => updateSeries({ startDate }),
                },
                {
                  label: 'Until',
                  mode: 'date',
                  value: series.endDate,
                  onChange: endDate => updateSeries({ endDate }),
                },
              ]}
            />
          </Field>
          {seriesError && (
            <Notice
              isAlert
              tone="error"
              icon="alert-circle-outline"
              message={seriesError}
            />
          )}
          {previewQuery.isError && (
            <Notice
              isAlert
              tone="error"
              icon="alert-circle-outline"
              message={getErrorMessage(previewQuery.error)}
              trailing={
                <TextButton
                  label="Retry"
                  color="onErrorContainer"
                  onPress={() => void previewQuery.refetch()}
                />
              }
            />
          )}
          <DurationField
            label="Each viewing"
            value={series.durationMin}
            onChange={durationMin => updateSeries({ durationMin })}
          />
          <ChoiceField
            isJustified
            label="Gap between viewings"
            options={GAP_OPTIONS}
            getLabel={minutes => (minutes ? `${minutes} min` : 'None')}
            value={series.gapMinutes}
            onChange={gapMinutes => updateSeries({ gapMinutes })}
          />
        </Section>
        {preview && <SeriesPreview preview={preview} />}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={createSlotSeriesMutation.error} />
        <Button
          label={
            slotCount > 0
              ? `Add ${formatCount(slotCount, 'time')}`
              : 'Add times'
          }
          isDisabled={slotCount === 0}
          isLoading={createSlotSeriesMutation.isPending}
          onPress={() =>
            createSlotSeriesMutation.mutate(
              { path: { homeId }, body: series },
              { onSuccess: result => onAdded(result.createdSlots.length) },
            )
          }
        />
      </Footer>
    </>
  );
}
