import { useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import { getErrorMessage } from '../api/errors';
import { sendPhoto } from '../api/photos';
import { invalidateGroups } from '../api/queryGroups';
import type { PickedFile } from '../services/deviceServices';
import { useToasts } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export interface PhotoUpload {
  clientId: string;
  homeId: string;
  file: PickedFile;
  progress: number;
  errorMessage: string | null;
}

interface PhotoUploads {
  uploads: PhotoUpload[];
  addFiles: (homeId: string, files: PickedFile[]) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (clientId: string) => void;
}

const PhotoUploadsContext = createContext<PhotoUploads | null>(null);

/** Uploads photos one at a time, which keeps them in the order picked, whichever screen is open. */
export function PhotoUploadsProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { showFailure } = useToasts();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const queueRef = useRef(Promise.resolve());
  const isSignedInRef = useRef(true);

  useEffect(() => {
    isSignedInRef.current = true;
    return () => {
      isSignedInRef.current = false;
    };
  }, []);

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

  async function runUpload({ clientId, homeId, file }: PhotoUpload) {
    if (!isSignedInRef.current) {
      return;
    }
    try {
      await sendPhoto(homeId, {
        clientId,
        file,
        onProgress: progress => updateUpload(clientId, { progress }),
      });
      await invalidateGroups(queryClient, ['homes']);
      removeUpload(clientId);
    } catch (error) {
      updateUpload(clientId, { errorMessage: getErrorMessage(error) });
      showFailure("A photo didn't upload. You can retry it in Photos.");
    }
  }

  function enqueueUploads(batch: PhotoUpload[]) {
    queueRef.current = queueRef.current.then(async () => {
      for (const upload of batch) {
        await runUpload(upload);
      }
      void invalidateGroups(queryClient, ['browse']);
    });
  }

  function addFiles(homeId: string, files: PickedFile[]) {
    const batch = files.map(file => ({
      clientId: nanoid(),
      homeId,
      file,
      progress: 0,
      errorMessage: null,
    }));
    setUploads(current => [...current, ...batch]);
    enqueueUploads(batch);
  }

  function retryUpload(upload: PhotoUpload) {
    updateUpload(upload.clientId, { progress: 0, errorMessage: null });
    enqueueUploads([upload]);
  }

  return (
    <PhotoUploadsContext
      value={{ uploads, addFiles, retryUpload, removeUpload }}
    >
      {children}
    </PhotoUploadsContext>
  );
}

export function usePhotoUploads(): PhotoUploads {
  return useRequiredContext(PhotoUploadsContext, 'PhotoUploadsProvider');
}
