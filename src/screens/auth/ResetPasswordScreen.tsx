import { z } from 'zod';

import { zPasswordChange } from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { emailSchema, useSchemaForm } from '../../utils/validation';
import { useCodeRequest, usePendingSignIn } from './PendingSignInContext';
import { SendCodeFooter } from './SendCodeFooter';

const formSchema = z.object({
  email: emailSchema,
  password: zPasswordChange.shape.password,
});

export function ResetPasswordScreen() {
  const [{ email }] = usePendingSignIn();
  const form = useSchemaForm(formSchema, { email, password: '' });
  const { sendCode, codeRequest } = useCodeRequest();
  return (
    <Screen>
      <Header title="New password" />
      <ScrollBody>
        <Section>
          <Text color="textMuted">
            We'll e-mail a code to check it's you. Your other devices will be
            signed out.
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
            label="New password"
            hint="At least 8 characters."
            component={PasswordField}
          />
        </Section>
      </ScrollBody>
      <SendCodeFooter
        codeRequest={codeRequest}
        onSubmit={form.handleSubmit(sendCode)}
      />
    </Screen>
  );
}
