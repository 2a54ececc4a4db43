import { RefusedRequestError } from './errors';
import {
  deletePhotoMutation,
  movePhotoMutation,
  updatePhotoMutation,
} from './generated/@tanstack/react-query.gen';
import { client } from './generated/client.gen';
import type { UploadPhotoData } from './generated/types.gen';
import type { QueryGroup } from './queryGroups';
import { createUploadOptions, MEGABYTE, type UploadRequest } from './uploads';
import { useApiMutation } from './useApiMutation';

export const MAX_PHOTO_COUNT = 30;
const MAX_PHOTO_BYTES = 10 * MEGABYTE;
const PHOTO_GROUPS: QueryGroup[] = ['homes', 'browse'];

export async function sendPhoto(
  homeId: string,
  upload: UploadRequest,
): Promise<void> {
  if (upload.file.sizeBytes > MAX_PHOTO_BYTES) {
    throw new RefusedRequestError('photo_too_large');
  }
  const url: UploadPhotoData['url'] = '/homes/{homeId}/photos';
  await client.post({
    url,
    path: { homeId },
    ...createUploadOptions(upload, {}),
  });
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
