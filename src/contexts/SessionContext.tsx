import type { QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { configureApiClient } from '../api/client';
import { getAccountQueryKey } from '../api/generated/@tanstack/react-query.gen';
import type { Account } from '../api/generated/types.gen';
import { createQueryClient } from '../api/queryClient';
import { AccountStorage, deleteAccountData } from '../services/AccountStorage';
import type { Services } from '../services/services';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** Each sign-in and sign-out creates a new cache and storage, so no data passes between accounts. */
interface SessionState {
  token: string | null;
  queryClient: QueryClient;
  accountStorage: AccountStorage;
}

interface Session extends SessionState {
  startSession: (token: string, account: Account) => Promise<void>;
  replaceToken: (token: string) => Promise<void>;
  endSession: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

async function loadSessionState(
  { storage }: Services,
  token: string | null,
): Promise<SessionState> {
  if (token === null) {
    await deleteAccountData(storage);
  }
  return {
    token,
    queryClient: createQueryClient(),
    accountStorage: await AccountStorage.load(storage),
  };
}

async function clearSession(
  services: Services,
  state: SessionState,
): Promise<SessionState> {
  state.accountStorage.close();
  await Promise.all([
    services.tokenStore.clearToken(),
    services.fileCache.clearFiles(),
    services.notifications.clearNotifications(),
  ]);
  return loadSessionState(services, null);
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<SessionState | null>(null);

  const activateState = useCallback(
    function activate(nextState: SessionState) {
      configureApiClient({
        apiUrl: services.apiUrl,
        token: nextState.token ?? undefined,
        onUnauthenticated: () =>
          void clearSession(services, nextState).then(activate),
      });
      setState(nextState);
    },
    [services],
  );

  useEffect(() => {
    services.tokenStore
      .readToken()
      .then(token => loadSessionState(services, token))
      .then(activateState, showBoundary);
  }, [activateState, services, showBoundary]);

  const queryClient = state?.queryClient;
  useEffect(() => () => queryClient?.clear(), [queryClient]);

  const session = useMemo(
    (): Session | null =>
      state && {
        ...state,
        async startSession(token, account) {
          await services.tokenStore.writeToken(token);
          const nextState = await loadSessionState(services, token);
          nextState.queryClient.setQueryData(getAccountQueryKey(), account);
          activateState(nextState);
        },
        async replaceToken(token) {
          activateState({ ...state, token });
          await services.tokenStore.writeToken(token);
        },
        async endSession() {
          activateState(await clearSession(services, state));
        },
      },
    [activateState, services, state],
  );

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
