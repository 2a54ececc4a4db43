import { useQueryClient } from '@tanstack/react-query';

import { RefusedRequestError } from './errors';
import {
  deletePhotoMutation,
  movePhotoMutation,
  updatePhotoMutation,
} from './generated/@tanstack/react-query.gen';
import { client } from './generated/client.gen';
import type { UploadPhotoData } from './generated/types.gen';
import { invalidateGroups, type QueryGroup } from './queryGroups';
import { createUploadOptions, MEGABYTE, type UploadRequest } from './uploads';
import { useApiMutation } from './useApiMutation';

export const MAX_PHOTO_COUNT = 30;
const MAX_PHOTO_BYTES = 10 * MEGABYTE;
const PHOTO_GROUPS: QueryGroup[] = ['homes', 'browse'];

/** Returns a function that resolves once the photo is stored and the home is refreshed. */
export function useUploadPhoto(homeId: string) {
  const queryClient = useQueryClient();
  return async (upload: UploadRequest) => {
    if (upload.file.sizeBytes > MAX_PHOTO_BYTES) {
      throw new RefusedRequestError('photo_too_large');
    }
    const url: UploadPhotoData['url'] = '/homes/{homeId}/photos';
    await client.post({
      url,
      path: { homeId },
      ...createUploadOptions(upload, {}),
    });
    await invalidateGroups(queryClient, PHOTO_GROUPS);
  };
}

export function useUpdatePhoto() {
  return useApiMutation(updatePhotoMutation(), PHOTO_GROUPS);
}

export function useMovePhoto() {
  return useApiMutation(movePhotoMutation(), PHOTO_GROUPS);
}

export function useDeletePhoto() {
  return useApiMutation(deletePhotoMutation(), PHOTO_GROUPS);
}
