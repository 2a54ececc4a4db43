import { useServices } from '../contexts/ServicesContext';
import { RefusedRequestError } from './errors';
import {
  deleteDocumentMutation,
  updateDocumentMutation,
} from './generated/@tanstack/react-query.gen';
import { client } from './generated/client.gen';
import { getDocument } from './generated/sdk.gen';
import type {
  DocumentVisibility,
  UploadDocumentData,
} from './generated/types.gen';
import { createUploadOptions, MEGABYTE, type UploadRequest } from './uploads';
import { useApiMutation } from './useApiMutation';

export const MAX_DOCUMENT_COUNT = 20;
const MAX_DOCUMENT_BYTES = 20 * MEGABYTE;

interface DocumentUploadRequest extends UploadRequest {
  title: string;
  visibleTo: DocumentVisibility;
}

export function useUploadDocument(homeId: string) {
  return useApiMutation(
    {
      mutationFn: async ({
        title,
        visibleTo,
        ...upload
      }: DocumentUploadRequest) => {
        if (upload.file.sizeBytes > MAX_DOCUMENT_BYTES) {
          throw new RefusedRequestError('document_too_large');
        }
        const url: UploadDocumentData['url'] = '/homes/{homeId}/documents';
        await client.post({
          url,
          path: { homeId },
          ...createUploadOptions(upload, { title, visibleTo }),
        });
      },
    },
    ['homes'],
  );
}

/** Fetches the document again first, because its URL lasts only five minutes. */
export function useOpenDocument() {
  const { documentViewer } = useServices();
  return useApiMutation(
    {
      mutationFn: async (documentId: string) => {
        const { data } = await getDocument({ path: { documentId } });
        await documentViewer.openPdf(data.url, data.title);
      },
    },
    [],
  );
}

export function useUpdateDocument() {
  return useApiMutation(updateDocumentMutation(), ['homes']);
}

export function useDeleteDocument() {
  return useApiMutation(deleteDocumentMutation(), ['homes']);
}
