import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectBoxProps {
  label: string;
  value: string;
  isOpen: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

/** Shows a chosen value, and opens its picker. */
export function SelectBox({
  label,
  value,
  isOpen,
  hasChevron,
  onPress,
}: SelectBoxProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.box, isOpen && styles.open]}
    >
      <Stack grow>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text>{value}</Text>
      </Stack>
      {hasChevron && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceMuted,
  },
  open: { borderColor: colors.primary },
}));
