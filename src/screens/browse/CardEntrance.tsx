import { useEffect, useState, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const ANIMATED_CARD_COUNT = 3;
const STAGGER_MS = 70;

/** Springs the first cards in, one after another. A recycled row does not animate again. */
export function CardEntrance({
  index,
  children,
}: PropsWithChildren<{ index: number }>) {
  const [initialIndex] = useState(index);
  const progress = useSharedValue(initialIndex < ANIMATED_CARD_COUNT ? 0 : 1);
  useEffect(() => {
    if (initialIndex < ANIMATED_CARD_COUNT) {
      progress.set(withDelay(initialIndex * STAGGER_MS, withSpring(1)));
    }
  }, [initialIndex, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 24 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
