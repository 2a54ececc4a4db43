import { useRef, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { HeaderSurface } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useBottomInset } from '../../components/screen/useBottomInset';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';

function GalleryPhoto({ photo }: { photo: Photo }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / photo.width, (height * 0.7) / photo.height);
  return (
    <Image
      source={{ uri: photo.url }}
      aria-label={photo.caption || `Photo ${photo.position + 1}`}
      style={{ width: photo.width * scale, height: photo.height * scale }}
    />
  );
}

function renderPhoto(photo: Photo) {
  return <GalleryPhoto photo={photo} />;
}

function PhotoPager({
  photos,
  initialIndex,
}: {
  photos: Photo[];
  initialIndex: number;
}) {
  const paddingBottom = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  return (
    <>
      <View style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={photo => photo.id}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
        />
      </View>
      <Row style={[styles.controls, { paddingBottom }]}>
        <IconButton
          tone="brand"
          icon="arrow-left"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <Stack grow aria-live="polite">
          <Text variant="bodyStrong" color="onBrand" align="center">
            {photos[index]?.caption}
          </Text>
          <Text variant="caption" color="onBrandMuted" align="center">
            {photos.length > 0
              ? `${index + 1} of ${photos.length}`
              : 'No photos yet'}
          </Text>
        </Stack>
        <IconButton
          tone="brand"
          icon="arrow-right"
          label="Next photo"
          isDisabled={index >= photos.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </Row>
    </>
  );
}

export function GalleryScreen({ navigation, route }: ScreenProps<'Gallery'>) {
  const homeQuery = useHome(route.params.homeId);
  return (
    <Screen hasDarkTop background="black">
      <HeaderSurface color="black">
        <Row justify="space-between">
          <IconButton
            tone="brand"
            icon="close"
            label="Close gallery"
            onPress={() => navigation.goBack()}
          />
          <Text variant="caption" color="onBrandMuted">
            Pinch or double-tap to zoom
          </Text>
        </Row>
      </HeaderSurface>
      <QueryContent query={homeQuery} skeleton="cards">
        {home => (
          <PhotoPager
            photos={home.photos}
            initialIndex={route.params.index ?? 0}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  controls: { padding: SPACING.lg },
});
