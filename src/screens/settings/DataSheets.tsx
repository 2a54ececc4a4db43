import { z } from 'zod';

import { useDeleteAccount, useRequestDataExport } from '../../api/accounts';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { useAccount } from '../../contexts/AccountContext';

export function ExportSheet() {
  const { email } = useAccount();
  const requestDataExportMutation = useRequestDataExport();
  const successOptions = useSheetCompletion('Your data is on its way');
  return (
    <ConfirmSheet
      title="Export your data"
      message={`We'll e-mail ${email} a file with your account, listings, viewings, offers and the messages you've sent.`}
      confirmLabel="E-mail my data"
      mutation={requestDataExportMutation}
      onConfirm={() => requestDataExportMutation.mutate({}, successOptions)}
    />
  );
}

export function DeleteAccountSheet() {
  const deleteAccountMutation = useDeleteAccount();
  return (
    <TextSheet
      isDestructive
      title="Delete your account?"
      message="Your homes are withdrawn, your viewings, offers and sales are closed, and the people affected are told. Your details, photos and documents are deleted for good. Messages and feedback you sent stay, without your name. Cancel any subscription in the store first."
      label="Type DELETE to confirm"
      isMultiline={false}
      schema={z.string().regex(/^delete$/i, 'Type the word DELETE.')}
      confirmLabel="Delete account"
      mutation={deleteAccountMutation}
      onSubmit={() => deleteAccountMutation.mutate({})}
    />
  );
}
