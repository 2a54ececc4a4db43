import { Row } from '../Layout';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: tapping the selected option calls this. */
  onClear?: () => void;
  /** Stretches the chips across the row. */
  isJustified?: boolean;
}

export function ChoiceField<const Value>({
  options,
  getLabel,
  value,
  onChange,
  onClear,
  isJustified,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={getLabel(option)}
            label={getLabel(option)}
            grow={isJustified}
            isSelected={option === value}
            onPress={
              option === value && onClear ? onClear : () => onChange(option)
            }
          />
        ))}
      </Row>
    </Field>
  );
}
