import { TONES, TOUCH_TARGET_SIZE, type Tone } from '../constants/theme';
import { Circle } from './IconCircle';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['success', 'info', 'warning'];

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(' ')
    .map(word => Array.from(word)[0] ?? '');
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = TOUCH_TARGET_SIZE,
}: {
  name: string;
  size?: number;
}) {
  const tone =
    AVATAR_TONES[(name.length + 1) % AVATAR_TONES.length] ?? 'success';
  return (
    <Circle tone={tone} size={size}>
      <Text
        aria-hidden
        allowFontScaling={false}
        variant="bodyStrong"
        color={TONES[tone].foreground}
        style={{ fontSize: Math.max(10, size / 3), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
