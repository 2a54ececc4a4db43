import { useSession } from '../contexts/SessionContext';
import {
  changePasswordMutation,
  deleteSessionMutation,
  requestCodeMutation,
  signInWithPasswordMutation,
  verifyCodeMutation,
} from './generated/@tanstack/react-query.gen';
import { useApiMutation } from './useApiMutation';

export function useRequestCode() {
  return useApiMutation(requestCodeMutation(), []);
}

export function useVerifyCode() {
  const { startSession } = useSession();
  return useApiMutation(
    {
      ...verifyCodeMutation(),
      onSuccess: ({ token, user }) => startSession(token, user),
    },
    [],
  );
}

export function useSignInWithPassword() {
  const { startSession } = useSession();
  return useApiMutation(
    {
      ...signInWithPasswordMutation(),
      onSuccess: ({ token, user }) => startSession(token, user),
    },
    [],
  );
}

export function useChangePassword() {
  const { replaceToken } = useSession();
  return useApiMutation(
    {
      ...changePasswordMutation(),
      onSuccess: ({ token }) => replaceToken(token),
    },
    ['account'],
  );
}

export function useSignOut() {
  const { endSession } = useSession();
  return useApiMutation(
    { ...deleteSessionMutation(), onSuccess: endSession },
    [],
  );
}
