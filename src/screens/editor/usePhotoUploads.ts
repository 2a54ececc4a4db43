import { nanoid } from 'nanoid/non-secure';
import { useRef, useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useUploadPhoto } from '../../api/photos';
import { useToasts } from '../../contexts/ToastContext';
import type { PickedFile } from '../../services/deviceServices';

export interface PhotoUpload {
  clientId: string;
  file: PickedFile;
  progress: number;
  errorMessage: string | null;
}

/** Uploads photos one at a time, which keeps them in the order picked. */
export function usePhotoUploads(homeId: string) {
  const sendPhoto = useUploadPhoto(homeId);
  const { showError } = useToasts();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const queueRef = useRef(Promise.resolve());

  function updateUpload(clientId: string, changes: Partial<PhotoUpload>) {
    setUploads(current =>
      current.map(upload =>
        upload.clientId === clientId ? { ...upload, ...changes } : upload,
      ),
    );
  }

  function removeUpload(clientId: string) {
    setUploads(current =>
      current.filter(upload => upload.clientId !== clientId),
    );
  }

  function enqueueUpload({ clientId, file }: PhotoUpload) {
    updateUpload(clientId, { progress: 0, errorMessage: null });
    queueRef.current = queueRef.current.then(async () => {
      try {
        await sendPhoto({
          clientId,
          file,
          onProgress: progress => updateUpload(clientId, { progress }),
        });
        removeUpload(clientId);
      } catch (error) {
        updateUpload(clientId, { errorMessage: getErrorMessage(error) });
        // The queue outlives the screen, so a failure is also reported wherever the user is.
        showError(error);
      }
    });
  }

  function addFiles(files: PickedFile[]) {
    const newUploads = files.map(file => ({
      clientId: nanoid(),
      file,
      progress: 0,
      errorMessage: null,
    }));
    setUploads(current => [...current, ...newUploads]);
    newUploads.forEach(enqueueUpload);
  }

  return { uploads, addFiles, retryUpload: enqueueUpload, removeUpload };
}
