import { useState } from 'react';

import { zSlotTime } from '../../api/generated/zod.gen';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Stepper } from '../../components/forms/Stepper';

const COMMON_DURATIONS = [15, 30, 45, 60];
const DURATION_STEP_MINUTES = 5;
const DEFAULT_OTHER_DURATION = 90;

function formatDuration(minutes: number | 'other'): string {
  if (minutes === 'other') {
    return 'Other';
  }
  return minutes === 60 ? '1 hour' : `${minutes} min`;
}

export function DurationField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (minutes: number) => void;
}) {
  const [isOther, setIsOther] = useState(!COMMON_DURATIONS.includes(value));
  return (
    <>
      <ChoiceField
        isJustified
        label={label}
        options={[...COMMON_DURATIONS, 'other' as const]}
        getLabel={formatDuration}
        value={isOther ? 'other' : value}
        onChange={option => {
          setIsOther(option === 'other');
          onChange(option === 'other' ? DEFAULT_OTHER_DURATION : option);
        }}
      />
      {isOther && (
        <Stepper
          label="Minutes"
          range={zSlotTime.shape.durationMin}
          step={DURATION_STEP_MINUTES}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
