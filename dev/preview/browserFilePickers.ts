import type {
  DocumentPicker,
  PhotoPicker,
  PickedFile,
  PickResult,
} from '../../src/services/deviceServices';

function convertFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    appendToForm: form => form.append('file', file),
  };
}

function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])].map(convertFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function choosePhotos(multiple: boolean): Promise<PickResult> {
  const files = await chooseFiles('image/jpeg,image/png', multiple);
  return files.length > 0
    ? { status: 'picked', files }
    : { status: 'cancelled' };
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: () => choosePhotos(true),
  takePhoto: () => choosePhotos(false),
  openSystemSettings: () =>
    Promise.reject(new Error('The browser preview has no system settings')),
};

export const browserDocumentPicker: DocumentPicker = {
  pickPdf: async () => (await chooseFiles('application/pdf', false))[0] ?? null,
};
