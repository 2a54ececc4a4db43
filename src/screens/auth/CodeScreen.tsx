import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useRequestCode, useVerifyCode } from '../../api/auth';
import { getErrorCode } from '../../api/errors';
import type { CodeVerification } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useToasts } from '../../contexts/ToastContext';
import { useSchemaForm } from '../../utils/validation';
import { usePendingSignIn } from './PendingSignInContext';
import { EMPTY_PROFILE, ProfileFields, profileSchema } from './ProfileFields';

const CODE_LENGTH = 6;

export function CodeScreen() {
  const [pendingSignIn] = usePendingSignIn();
  const { showSuccess, showError } = useToasts();
  const verifyCodeMutation = useVerifyCode();
  const codeRequest = useRequestCode();
  const profileForm = useSchemaForm(profileSchema, EMPTY_PROFILE);
  const [code, setCode] = useState('');
  const [isProfileRequired, setIsProfileRequired] = useState(false);

  function submitCode(fields: Omit<CodeVerification, 'email'>) {
    verifyCodeMutation.mutate(
      { body: { ...pendingSignIn, ...fields } },
      {
        onError: error =>
          setIsProfileRequired(
            isProfileRequired || getErrorCode(error) === 'sign_up_required',
          ),
      },
    );
  }

  function handleCodeChange(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (
      digits.length === CODE_LENGTH &&
      digits !== code &&
      !isProfileRequired
    ) {
      submitCode({ code: digits });
    }
  }

  function resendCode() {
    setCode('');
    verifyCodeMutation.reset();
    codeRequest.mutate(
      { body: { email: pendingSignIn.email } },
      {
        onSuccess: () => showSuccess("We've sent a new code"),
        onError: showError,
      },
    );
  }

  const submitProfile = profileForm.handleSubmit(profile =>
    submitCode({ ...profile, code }),
  );

  return (
    <Screen>
      <Header title="Check your e-mail" />
      <ScrollBody>
        <Section>
          <Notice
            tone="success"
            icon="email-outline"
            title={pendingSignIn.email}
            message="We've sent a code here. It lasts 10 minutes."
          />
          <TextField
            autoFocus
            label="Six-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            style={styles.code}
            value={code}
            onChangeText={handleCodeChange}
          />
          <Button
            tone="secondary"
            label="Send a new code"
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        </Section>
        {isProfileRequired && (
          <Section title="You're new here">
            <Text color="textMuted">{ERROR_MESSAGES.sign_up_required}</Text>
            <FormProvider {...profileForm}>
              <ProfileFields />
            </FormProvider>
          </Section>
        )}
      </ScrollBody>
      <Footer>
        {getErrorCode(verifyCodeMutation.error) !== 'sign_up_required' && (
          <ErrorNotice error={verifyCodeMutation.error} />
        )}
        <Button
          label="Continue"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCodeMutation.isPending}
          onPress={
            isProfileRequired
              ? () => void submitProfile()
              : () => submitCode({ code })
          }
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    letterSpacing: SPACING.sm,
    textAlign: 'center',
  },
});
