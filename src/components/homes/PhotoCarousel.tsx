import { useState } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Row } from '../Layout';
import { HomePhoto } from './HomePhoto';

const SWIPE_ACTIVATION_DISTANCE = 12;

interface PhotoCarouselProps {
  urls: string[];
  width: number;
  height: number;
  hasDots?: boolean;
  onPress: (index: number) => void;
  onIndexChange?: (index: number) => void;
}

// Lets a vertical drag scroll the surrounding list.
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([
    -SWIPE_ACTIVATION_DISTANCE,
    SWIPE_ACTIVATION_DISTANCE,
  ]);
}

/** Hidden from screen readers: a labelled control beside it opens the same destination. */
export function PhotoCarousel({
  urls,
  width,
  height,
  hasDots,
  onPress,
  onIndexChange,
}: PhotoCarouselProps) {
  const styles = useStyles();
  const [activeIndex, setActiveIndex] = useState(0);
  const size = { width, height };

  const renderPhoto = (url: string | undefined, index: number) => (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress(index)}>
      <HomePhoto uri={url} style={size} />
    </Pressable>
  );

  if (urls.length < 2) {
    return <View aria-hidden>{renderPhoto(urls[0], 0)}</View>;
  }
  return (
    <View aria-hidden>
      <Carousel
        data={urls}
        style={size}
        itemSize={width}
        loop={false}
        renderWindowSize={3}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={index => {
          setActiveIndex(index);
          onIndexChange?.(index);
        }}
        renderItem={({ item, index }) => renderPhoto(item, index)}
      />
      {hasDots && (
        <Row gap="xs" style={styles.dots}>
          {urls.map((url, index) => (
            <View
              key={url}
              style={[styles.dot, index === activeIndex && styles.activeDot]}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: RADII.round,
    opacity: 0.65,
    backgroundColor: colors.onBrand,
  },
  activeDot: { width: 22, opacity: 1 },
}));
