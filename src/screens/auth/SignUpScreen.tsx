import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { zCodeVerification } from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { emailSchema, useSchemaForm } from '../../utils/validation';
import { useCodeRequest } from './PendingSignInContext';
import { EMPTY_PROFILE, ProfileFields, profileSchema } from './ProfileFields';
import { SendCodeFooter } from './SendCodeFooter';

const formSchema = profileSchema.extend({
  email: emailSchema,
  password: z
    .string()
    .transform(text => (text === '' ? undefined : text))
    .pipe(zCodeVerification.shape.password),
});

export function SignUpScreen() {
  const form = useSchemaForm(formSchema, {
    ...EMPTY_PROFILE,
    email: '',
    password: '',
  });
  const { sendCode, codeRequest } = useCodeRequest();
  return (
    <Screen>
      <Header title="Create account" />
      <ScrollBody>
        <Section>
          <Text color="textMuted">
            One account is all you need to buy and sell.
          </Text>
          <FormProvider {...form}>
            <ProfileFields />
          </FormProvider>
        </Section>
        <Section>
          <FormField
            control={form.control}
            name="email"
            label="E-mail address"
            hint="We'll send a code to check it. It stays private."
            component={EmailField}
          />
          <FormField
            control={form.control}
            name="password"
            label="Password (optional)"
            hint="Without one, you sign in with an e-mailed code."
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
