import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import { TAB_ROLE } from './accessibility';
import { CountBadge } from './CountBadge';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<const Value extends string>({
  segments,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.list}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {segment.label}
            </Text>
            <CountBadge count={segment.count ?? 0} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  // Cancels the header's bottom padding, so that the underline sits on its edge.
  list: { marginBottom: -SPACING.md },
  segment: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.text },
}));
