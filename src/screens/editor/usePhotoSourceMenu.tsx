import { Button } from '../../components/Button';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import type { PickedFile, PickResult } from '../../services/deviceServices';

function PermissionSheet() {
  const { photoPicker } = useServices();
  const { runAfterClosing } = useSheets();
  return (
    <Sheet
      title="Allow access in Settings"
      message="Fanlight needs access to your camera and photos to add pictures of your home."
      footer={
        <Button
          label="Open Settings"
          onPress={() =>
            runAfterClosing(() => void photoPicker.openSystemSettings())
          }
        />
      }
    />
  );
}

/** Returns a function that offers the library and the camera, for at most `remainingCount` photos. */
export function usePhotoSourceMenu(
  remainingCount: number,
  onPicked: (files: PickedFile[]) => void,
) {
  const { photoPicker } = useServices();
  const { openSheet } = useSheets();
  const { showFailure } = useToasts();

  function handleResult(result: PickResult) {
    if (result.status === 'denied') {
      openSheet(<PermissionSheet />);
    }
    if (result.status !== 'picked') {
      return;
    }
    // Some Android pickers ignore the selection limit.
    onPicked(result.files.slice(0, remainingCount));
    if (result.files.length > remainingCount) {
      showFailure(ERROR_MESSAGES.photo_limit);
    }
  }

  function awaitPicker(resultPromise: Promise<PickResult>) {
    resultPromise.then(handleResult, () =>
      showFailure("We couldn't get those photos. Please try again."),
    );
  }

  return function openPhotoSourceMenu() {
    if (remainingCount <= 0) {
      showFailure(ERROR_MESSAGES.photo_limit);
      return;
    }
    const items: MenuItem[] = [
      {
        title: 'Choose from library',
        icon: 'image-multiple-outline',
        onSelect: () => awaitPicker(photoPicker.pickPhotos(remainingCount)),
      },
      {
        title: 'Take a photo',
        icon: 'camera-outline',
        onSelect: () => awaitPicker(photoPicker.takePhoto()),
      },
    ];
    openSheet(<MenuSheet title="Add photos" items={items} />);
  };
}
