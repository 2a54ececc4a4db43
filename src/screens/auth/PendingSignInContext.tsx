import { useNavigation } from '@react-navigation/native';
import { createContext, useState, type PropsWithChildren } from 'react';

import { useRequestCode } from '../../api/auth';
import type { CodeVerification } from '../../api/generated/types.gen';
import { useRequiredContext } from '../../contexts/useRequiredContext';

/** Everything that is sent with the e-mailed code. It holds a password, so it stays out of route parameters. */
type PendingSignIn = Omit<CodeVerification, 'code'>;

const PendingSignInContext = createContext<
  [PendingSignIn, (details: PendingSignIn) => void] | null
>(null);

export function PendingSignInProvider({ children }: PropsWithChildren) {
  return (
    <PendingSignInContext value={useState<PendingSignIn>({ email: '' })}>
      {children}
    </PendingSignInContext>
  );
}

export function usePendingSignIn() {
  return useRequiredContext(PendingSignInContext, 'PendingSignInProvider');
}

/** E-mails a code, then opens the screen that takes it. */
export function useCodeRequest() {
  const navigation = useNavigation();
  const [, setPendingSignIn] = usePendingSignIn();
  const codeRequest = useRequestCode();

  function sendCode(details: PendingSignIn) {
    setPendingSignIn(details);
    codeRequest.mutate(
      { body: { email: details.email } },
      { onSuccess: () => navigation.navigate('Code') },
    );
  }

  return { sendCode, codeRequest };
}
