import type { AxiosProgressEvent } from 'axios';

import type { PickedFile } from '../services/deviceServices';

export const MEGABYTE = 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

export interface UploadRequest {
  file: PickedFile;
  /** The same on every attempt, so that a retry after a lost response adds no duplicate. */
  clientId: string;
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The generated multipart serializer would turn React Native's file part into JSON. */
export function createUploadOptions(
  { file, clientId, onProgress, signal }: UploadRequest,
  fields: Record<string, string>,
) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, clientId })) {
    form.append(name, value);
  }
  file.appendToForm(form);
  return {
    body: form,
    bodySerializer: null,
    security: [{ type: 'http', scheme: 'bearer' }] as const,
    // Without this header, axios on Android sends the form URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: (event: AxiosProgressEvent) =>
      onProgress(event.progress ?? 0),
  };
}
