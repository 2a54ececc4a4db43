import { useOpenDocument } from '../../api/documents';
import { getErrorCode } from '../../api/errors';
import { useToasts } from '../../contexts/ToastContext';

export function useDocumentOpener() {
  const { showError, showFailure } = useToasts();
  const openDocumentMutation = useOpenDocument();

  function reportFailure(error: unknown) {
    if (getErrorCode(error) === 'internal_error') {
      showFailure(
        "We couldn't open that document. Check that you have a PDF app.",
      );
    } else {
      showError(error);
    }
  }

  return {
    openDocument: (documentId: string) =>
      openDocumentMutation.mutate(documentId, { onError: reportFailure }),
    openingId: openDocumentMutation.isPending
      ? openDocumentMutation.variables
      : null,
  };
}
