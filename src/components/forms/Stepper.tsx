import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { SPACING } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

interface StepperProps {
  /** A plural noun, which also names the two buttons. */
  label: string;
  range: Pick<z.ZodNumber, 'minValue' | 'maxValue'>;
  step?: number;
  value: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  range,
  step = 1,
  value,
  onChange,
}: StepperProps) {
  function changeValue(nextValue: number) {
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <Row>
      <Text grow variant="bodyStrong">
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={`Fewer ${label.toLowerCase()}`}
        isDisabled={value === range.minValue}
        onPress={() => changeValue(value - step)}
      />
      <Text
        variant="heading"
        align="center"

        style={{ minWidth: SPACING.xxl }}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`More ${label.toLowerCase()}`}
        isDisabled={value === range.maxValue}
        onPress={() => changeValue(value + step)}
      />
    </Row>
  );
}
