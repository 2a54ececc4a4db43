import type { Home } from '../../api/generated/types.gen';
import { MAX_PHOTO_COUNT } from '../../api/photos';
import { Grid } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { usePhotoUploads } from '../../contexts/PhotoUploadsContext';
import { useSheets } from '../../contexts/SheetContext';
import { PhotoSheet } from './PhotoSheet';
import { AddPhotoTile, PhotoTile, UploadTile } from './PhotoTiles';
import { usePhotoSourceMenu } from './usePhotoSourceMenu';

export function PhotosEditor({ home }: { home: Home }) {
  const { openSheet } = useSheets();
  const {
    uploads: allUploads,
    addFiles,
    retryUpload,
    removeUpload,
  } = usePhotoUploads();
  const uploads = allUploads.filter(upload => upload.homeId === home.id);
  const activeUploadCount = uploads.filter(
    upload => upload.errorMessage === null,
  ).length;
  const openSourceMenu = usePhotoSourceMenu(
    MAX_PHOTO_COUNT - home.photos.length - activeUploadCount,
    files => addFiles(home.id, files),
  );
  const [coverTile, ...otherTiles] = home.photos.map(photo => (
    <PhotoTile
      key={photo.id}
      photo={photo}
      onPress={() =>
        openSheet(<PhotoSheet homeId={home.id} photoId={photo.id} />)
      }
    />
  ));

  return (
    <Section
      title="Show it at its best"
      trailing={`${home.photos.length} of ${MAX_PHOTO_COUNT}`}
    >
      {coverTile}
      {home.photos.length + uploads.length === 0 ? (
        <AddPhotoTile isCover onPress={openSourceMenu} />
      ) : (
        <Grid columnCount={3}>
          {otherTiles}
          {uploads.map(upload => (
            <UploadTile
              key={upload.clientId}
              upload={upload}
              onRetry={() => retryUpload(upload)}
            />
          ))}
          <AddPhotoTile onPress={openSourceMenu} />
        </Grid>
      )}
      {uploads.map(
        ({ clientId, errorMessage }) =>
          errorMessage && (
            <Notice
              key={clientId}
              tone="error"
              icon="alert-circle-outline"
              title="A photo didn't upload"
              message={errorMessage}
              trailing={
                <TextButton
                  label="Remove"
                  variant="captionStrong"
                  color="onErrorContainer"
                  onPress={() => removeUpload(clientId)}
                />
              }
            />
          ),
      )}
      <Notice
        icon="lightbulb-on-outline"
        message="Shoot in daylight from the corner of the room. We remove the location from every photo."
      />
    </Section>
  );
}
