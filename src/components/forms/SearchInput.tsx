import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

interface SearchInputProps extends Pick<
  InputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 80;

export function SearchInput({ label, ...props }: SearchInputProps) {
  return (
    <Input
      {...props}
      isRound
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCorrect={false}
      leading={<Icon name="magnify" />}
      trailing={
        props.value !== '' && (
          <IconButton
            tone="neutral"
            icon="close"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
