import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/generated/types.gen';
import { HomePhoto, PhotoCorner } from '../../components/homes/HomePhoto';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import type { PhotoUpload } from '../../contexts/PhotoUploadsContext';
import { createStylesHook } from '../../contexts/ThemeContext';

export function PhotoTile({
  photo,
  onPress,
}: {
  photo: Photo;
  onPress: () => void;
}) {
  const styles = useStyles();
  const isCover = photo.position === 0;
  return (
    <Touchable
      aria-label={`Edit photo ${photo.position + 1}`}
      onPress={onPress}
    >
      <HomePhoto
        uri={photo.thumbnailUrl}
        style={isCover ? styles.cover : styles.tile}
      >
        {isCover && (
          <PhotoCorner corner="topLeft">
            <Pill tone="photo" icon="star" label="Cover" />
          </PhotoCorner>
        )}
        {photo.isFloorPlan && (
          <View style={styles.floorPlanLabel}>
            <Pill tone="scrim" label="Floor plan" />
          </View>
        )}
      </HomePhoto>
    </Touchable>
  );
}

export function UploadTile({
  upload,
  onRetry,
}: {
  upload: PhotoUpload;
  onRetry: () => void;
}) {
  const styles = useStyles();
  return (
    <HomePhoto uri={upload.file.uri} style={styles.tile}>
      {upload.errorMessage === null ? (
        <View style={[StyleSheet.absoluteFill, styles.uploading]}>
          <ProgressBar
            label="Uploading photo"
            fraction={upload.progress}
            color="onBrand"
            trackColor="brandOverlay"
          />
        </View>
      ) : (
        <Touchable
          onPress={onRetry}
          style={[StyleSheet.absoluteFill, styles.centred, styles.failed]}
        >
          <Icon name="refresh" size={26} color="onBrand" />
          <Text variant="captionStrong" color="onBrand">
            Retry
          </Text>
        </Touchable>
      )}
    </HomePhoto>
  );
}

export function AddPhotoTile({
  isCover,
  onPress,
}: {
  isCover?: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Add photos"
      onPress={onPress}
      style={[isCover ? styles.cover : styles.tile, styles.centred, styles.add]}
    >
      <Icon
        name="camera-plus-outline"
        size={isCover ? 40 : 26}
        color="onPrimaryContainer"
      />
      <Text
        variant={isCover ? 'bodyStrong' : 'captionStrong'}
        color="onPrimaryContainer"
      >
        {isCover ? 'Add photos' : 'Add'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cover: { aspectRatio: 1.9, borderRadius: RADII.panel },
  tile: { aspectRatio: 1.1, borderRadius: RADII.input },
  centred: { alignItems: 'center', justifyContent: 'center' },
  floorPlanLabel: { position: 'absolute', bottom: SPACING.xs },
  uploading: {
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: colors.photoScrim,
  },
  failed: { backgroundColor: colors.photoErrorScrim },
  add: { backgroundColor: colors.primaryContainer },
}));
