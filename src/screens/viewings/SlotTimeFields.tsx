import type { SlotTime } from '../../api/generated/types.gen';
import { getDateFromToday } from '../../utils/dates';
import { DateTimeFields } from './DateTimeFields';
import { DurationField } from './DurationField';

export function createDefaultSlotTime(): SlotTime {
  return { date: getDateFromToday(1), startTime: '18:00', durationMin: 30 };
}

export function SlotTimeFields({
  value,
  onChange,
}: {
  value: SlotTime;
  onChange: (value: SlotTime) => void;
}) {
  return (
    <>
      <DateTimeFields
        fields={[
          {
            label: 'Date',
            mode: 'date',
            value: value.date,
            onChange: date => onChange({ ...value, date }),
          },
          {
            label: 'Start time',
            mode: 'time',
            value: value.startTime,
            onChange: startTime => onChange({ ...value, startTime }),
          },
        ]}
      />
      <DurationField
        label="How long?"
        value={value.durationMin}
        onChange={durationMin => onChange({ ...value, durationMin })}
      />
    </>
  );
}
