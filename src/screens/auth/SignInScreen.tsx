import { useSignInWithPassword } from '../../api/auth';
import { zPasswordSignIn } from '../../api/generated/zod.gen';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { ErrorNotice } from '../../components/Notice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../navigation/routes';
import { emailSchema, useSchemaForm } from '../../utils/validation';
import { useCodeRequest, usePendingSignIn } from './PendingSignInContext';

const formSchema = zPasswordSignIn.extend({ email: emailSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useSchemaForm(formSchema, { email: '', password: '' });
  const signInWithPasswordMutation = useSignInWithPassword();
  const { sendCode, codeRequest } = useCodeRequest();
  const [, setPendingSignIn] = usePendingSignIn();

  const submitPassword = form.handleSubmit(body => {
    codeRequest.reset();
    signInWithPasswordMutation.mutate({ body });
  });

  async function submitEmail() {
    signInWithPasswordMutation.reset();
    form.clearErrors('password');
    if (await form.trigger('email')) {
      sendCode({ email: form.getValues('email').trim() });
    }
  }

  function openPasswordReset() {
    setPendingSignIn({ email: form.getValues('email') });
    navigation.navigate('ResetPassword');
  }

  return (
    <Screen>
      <Header title="Sign in" />
      <ScrollBody>
        <Section>
          <Text variant="title" role="heading">
            Welcome back
          </Text>
          <FormField
            control={form.control}
            name="email"
            label="E-mail address"
            component={EmailField}
          />
          <FormField
            control={form.control}
            name="password"
            label="Password"
            component={PasswordField}
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={() => void submitPassword()}
          />
          <ErrorNotice
            error={signInWithPasswordMutation.error ?? codeRequest.error}
          />
          <Button
            label="Sign in"
            isLoading={signInWithPasswordMutation.isPending}
            onPress={() => void submitPassword()}
          />
          <Button
            tone="secondary"
            icon="email-outline"
            label="E-mail me a code instead"
            isLoading={codeRequest.isPending}
            onPress={() => void submitEmail()}
          />
          <TextButton
            label="Forgotten your password?"
            onPress={openPasswordReset}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
