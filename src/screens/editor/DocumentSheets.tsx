import { nanoid } from 'nanoid/non-secure';
import { useState, type PropsWithChildren } from 'react';

import {
  useDeleteDocument,
  useUpdateDocument,
  useUploadDocument,
} from '../../api/documents';
import type { Home } from '../../api/generated/types.gen';
import { zDocumentUpdate } from '../../api/generated/zod.gen';
import type { MutationState } from '../../api/useApiMutation';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ProgressBar } from '../../components/ProgressBar';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import type { PickedFile } from '../../services/deviceServices';

type DocumentDetails = Pick<HomeDocument, 'title' | 'visibleTo'>;
export type HomeDocument = Home['documents'][number];

interface DetailsSheetProps {
  title: string;
  confirmLabel: string;
  initialDetails: DocumentDetails;
  mutation: MutationState;
  onAbort?: () => void;
  onSubmit: (details: DocumentDetails) => void;
}

function DetailsSheet({
  initialDetails,
  onSubmit,
  children,
  ...props
}: PropsWithChildren<DetailsSheetProps>) {
  const [visibleTo, setVisibleTo] = useState(initialDetails.visibleTo);
  return (
    <TextSheet
      {...props}
      label="Title"
      isMultiline={false}
      initialText={initialDetails.title}
      schema={zDocumentUpdate.shape.title.unwrap()}
      onSubmit={title => onSubmit({ title, visibleTo })}
    >
      <SwitchRow
        title="Share with viewers"
        subtitle="Buyers with a viewing or an accepted offer"
        value={visibleTo === 'viewers'}
        onChange={isShared => setVisibleTo(isShared ? 'viewers' : 'owner_only')}
      />
      {children}
    </TextSheet>
  );
}

export function UploadDocumentSheet({
  homeId,
  file,
  title,
}: {
  homeId: string;
  file: PickedFile;
  title: string;
}) {
  const uploadDocumentMutation = useUploadDocument(homeId);
  const successOptions = useSheetCompletion('Document added');
  const [clientId] = useState(() => nanoid());
  const [abortController] = useState(() => new AbortController());
  const [progress, setProgress] = useState(0);
  return (
    <DetailsSheet
      title="Add a document"
      onAbort={() => abortController.abort()}
      confirmLabel={uploadDocumentMutation.isError ? 'Retry' : 'Upload'}
      initialDetails={{ title, visibleTo: 'owner_only' }}
      mutation={uploadDocumentMutation}
      onSubmit={details =>
        uploadDocumentMutation.mutate(
          {
            ...details,
            file,
            clientId,
            onProgress: setProgress,
            signal: abortController.signal,
          },
          successOptions,
        )
      }
    >
      {uploadDocumentMutation.isPending && (
        <ProgressBar label="Uploading document" fraction={progress} />
      )}
    </DetailsSheet>
  );
}

export function EditDocumentSheet({
  homeDocument,
}: {
  homeDocument: HomeDocument;
}) {
  const updateDocumentMutation = useUpdateDocument();
  const successOptions = useSheetCompletion('Document updated');
  return (
    <DetailsSheet
      title="Edit document"
      confirmLabel="Save"
      initialDetails={homeDocument}
      mutation={updateDocumentMutation}
      onSubmit={body =>
        updateDocumentMutation.mutate(
          { path: { documentId: homeDocument.id }, body },
          successOptions,
        )
      }
    />
  );
}

export function DeleteDocumentSheet({
  homeDocument,
}: {
  homeDocument: HomeDocument;
}) {
  const deleteDocumentMutation = useDeleteDocument();
  const successOptions = useSheetCompletion('Document deleted');
  return (
    <ConfirmSheet
      isDestructive
      title="Delete this document?"
      message={`“${homeDocument.title}” will be removed from Fanlight for good.`}
      confirmLabel="Delete document"
      mutation={deleteDocumentMutation}
      onConfirm={() =>
        deleteDocumentMutation.mutate(
          { path: { documentId: homeDocument.id } },
          successOptions,
        )
      }
    />
  );
}
