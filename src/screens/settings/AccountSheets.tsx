import { useUpdateAccount } from '../../api/accounts';
import { useChangePassword } from '../../api/auth';
import { zPasswordChange } from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { PasswordField } from '../../components/forms/TextField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { useAccount } from '../../contexts/AccountContext';
import { accountNamesSchema, useSchemaForm } from '../../utils/validation';

export function NameSheet() {
  const account = useAccount();
  const form = useSchemaForm(accountNamesSchema, {
    displayName: account.displayName,
    agencyName: account.agencyName ?? '',
  });
  const updateAccountMutation = useUpdateAccount();
  const successOptions = useSheetCompletion('Details saved');
  const submitForm = form.handleSubmit(body =>
    updateAccountMutation.mutate({ body }, successOptions),
  );
  return (
    <ConfirmSheet
      title="Your details"
      confirmLabel="Save"
      mutation={updateAccountMutation}
      isDirty={form.formState.isDirty}
      onConfirm={() => void submitForm()}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      {account.isAgent && (
        <FormField
          control={form.control}
          name="agencyName"
          label="Agency"
          autoCapitalize="words"
        />
      )}
    </ConfirmSheet>
  );
}

export function PasswordSheet() {
  const { hasPassword } = useAccount();
  const form = useSchemaForm(zPasswordChange.required(), {
    currentPassword: '',
    password: '',
  });
  const changePasswordMutation = useChangePassword();
  const successOptions = useSheetCompletion('Password saved');
  const submitForm = form.handleSubmit(body =>
    changePasswordMutation.mutate({ body }, successOptions),
  );
  return (
    <ConfirmSheet
      title={hasPassword ? 'Change password' : 'Add a password'}
      message="Your other devices will be signed out."
      confirmLabel="Save password"
      mutation={changePasswordMutation}
      isDirty={form.formState.isDirty}
      onConfirm={() => void submitForm()}
    >
      {hasPassword && (
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          component={PasswordField}
          autoComplete="current-password"
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters."
        component={PasswordField}
      />
    </ConfirmSheet>
  );
}
