import { StyleSheet } from 'react-native';

import type { Photo } from '../../api/generated/types.gen';
import { zPhotoUpdate } from '../../api/generated/zod.gen';
import { useHome } from '../../api/homes';
import { useDeletePhoto, useMovePhoto, useUpdatePhoto } from '../../api/photos';
import { useAnnouncement } from '../../components/accessibility';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { HomePhoto } from '../../components/homes/HomePhoto';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';

function CaptionSheet({ photo }: { photo: Photo }) {
  const updatePhotoMutation = useUpdatePhoto();
  const successOptions = useSheetCompletion('Caption saved');
  return (
    <TextSheet
      title="Describe this photo"
      label="Caption"
      isMultiline={false}
      initialText={photo.caption}
      schema={zPhotoUpdate.shape.caption.unwrap()}
      confirmLabel="Save"
      mutation={updatePhotoMutation}
      onSubmit={caption =>
        updatePhotoMutation.mutate(
          { path: { photoId: photo.id }, body: { caption } },
          successOptions,
        )
      }
    />
  );
}

function DeletePhotoSheet({ photoId }: { photoId: string }) {
  const deletePhotoMutation = useDeletePhoto();
  const successOptions = useSheetCompletion('Photo deleted');
  return (
    <ConfirmSheet
      isDestructive
      title="Delete this photo?"
      message="It will be removed from your listing for good."
      confirmLabel="Delete photo"
      mutation={deletePhotoMutation}
      onConfirm={() =>
        deletePhotoMutation.mutate({ path: { photoId } }, successOptions)
      }
    />
  );
}

export function PhotoSheet({
  homeId,
  photoId,
}: {
  homeId: string;
  photoId: string;
}) {
  const { openSheet, closeSheet } = useSheets();
  const homeQuery = useHome(homeId);
  const photos = homeQuery.data?.photos ?? [];
  const photo = photos.find(({ id }) => id === photoId);
  const movePhotoMutation = useMovePhoto();
  const updatePhotoMutation = useUpdatePhoto();
  const isMoving =
    movePhotoMutation.isPending ||
    (movePhotoMutation.isSuccess && homeQuery.isFetching);
  const positionText =
    photo && `Position ${photo.position + 1} of ${photos.length}`;
  useAnnouncement(positionText);
  const moveTo = (position: number) =>
    movePhotoMutation.mutate({ path: { photoId }, body: { position } });
  const doneButton = <Button label="Done" onPress={closeSheet} />;

  if (!photo) {
    return <Sheet title="This photo has been removed" footer={doneButton} />;
  }
  return (
    <Sheet
      footer={
        <>
          <ErrorNotice
            error={movePhotoMutation.error ?? updatePhotoMutation.error}
          />
          {doneButton}
        </>
      }
    >
      <HomePhoto uri={photo.thumbnailUrl} style={styles.preview} />
      <Row>
        <IconButton
          icon="arrow-left"
          label="Move earlier"
          isLoading={isMoving}
          isDisabled={photo.position === 0}
          onPress={() => moveTo(photo.position - 1)}
        />
        <Text grow variant="heading" align="center">
          {positionText}
        </Text>
        <IconButton
          icon="arrow-right"
          label="Move later"
          isLoading={isMoving}
          isDisabled={photo.position === photos.length - 1}
          onPress={() => moveTo(photo.position + 1)}
        />
      </Row>
      <Stack>
        <SwitchRow
          title="This is a floor plan"
          value={photo.isFloorPlan}
          onChange={isFloorPlan =>
            updatePhotoMutation.mutate({
              path: { photoId },
              body: { isFloorPlan },
            })
          }
        />
        {photo.position > 0 && (
          <ListRow
            hasDivider
            icon="star-outline"
            title="Make it the cover"
            trailing={null}
            onPress={() => moveTo(0)}
          />
        )}
        <ListRow
          hasDivider
          icon="pencil-outline"
          title="Caption"
          subtitle={photo.caption}
          onPress={() => openSheet(<CaptionSheet photo={photo} />)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete"
          onPress={() => openSheet(<DeletePhotoSheet photoId={photoId} />)}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1.9, borderRadius: RADII.panel },
});
