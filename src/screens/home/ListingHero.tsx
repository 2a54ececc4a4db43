import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Home } from '../../api/generated/types.gen';
import { PhotoCarousel } from '../../components/homes/PhotoCarousel';
import { StatusPill } from '../../components/homes/StatusPill';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/text';

const REVEAL_DELAY_MS = 400;
const REVEAL_DURATION_MS = 900;

/** Covers the photo with a blurred copy, which then fades out. */
function BlurReveal({ uri }: { uri: string }) {
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(
        withDelay(
          REVEAL_DELAY_MS,
          withTiming(0, { duration: REVEAL_DURATION_MS }),
        ),
      ),
    [opacity],
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.reveal, fadeStyle]}>
      <Image source={{ uri }} blurRadius={30} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function ListingHero({
  home,
  isJustUnlocked,
}: {
  home: Home;
  isJustUnlocked?: boolean;
}) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [cover] = home.photos;

  function openGallery(index: number) {
    if (cover) {
      navigation.navigate('Gallery', { homeId: home.id, index });
    }
  }

  return (
    <View style={styles.hero}>
      <PhotoCarousel
        urls={home.photos.map(photo => photo.url)}
        width={width}
        height={Math.round(width * 0.8)}
        onPress={openGallery}
        onIndexChange={setPhotoIndex}
      />
      {isJustUnlocked && cover && <BlurReveal uri={cover.thumbnailUrl} />}
      <Row justify="space-between" style={styles.labels}>
        <StatusPill status={home.status} />
        {cover && (
          <Touchable
            aria-label={`Open gallery, ${formatCount(home.photos.length, 'photo')}`}
            hitSlop={SPACING.md}
            onPress={() => openGallery(photoIndex)}
          >
            <Pill
              tone="scrim"
              icon="image-multiple-outline"
              label={`${photoIndex + 1} / ${home.photos.length}`}
            />
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The next section's rounded top overlaps the photo.
  hero: { marginBottom: -RADII.section - SPACING.sm, overflow: 'hidden' },
  labels: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: RADII.section + SPACING.md,
    pointerEvents: 'box-none',
  },
  reveal: { pointerEvents: 'none' },
});
