import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo } from 'react';

import { useAccountQuery } from '../api/accounts';
import { createPersistOptions } from '../api/cachePersistence';
import { TabHeader } from '../components/screen/Header';
import { Screen } from '../components/screen/Screen';
import { QueryPlaceholder } from '../components/states/QueryPlaceholder';
import { AccountContext } from '../contexts/AccountContext';
import { ChatProvider } from '../contexts/ChatContext';
import { PhotoUploadsProvider } from '../contexts/PhotoUploadsContext';
import { useSession } from '../contexts/SessionContext';
import { signedInLinking } from './linking';
import { NavigationRoot, RootStack } from './NavigationRoot';
import { SignedInStack } from './SignedInStack';
import type { PendingLink } from './usePendingLink';

/** The account is normally cached. This screen shows only when a launch finds no cache. */
function AccountLoadingScreen() {
  const accountQuery = useAccountQuery();
  return (
    <Screen>
      <TabHeader title="Fanlight" />
      <QueryPlaceholder query={accountQuery} skeleton="cards" />
    </Screen>
  );
}

interface SignedInRootProps {
  token: string;
  pendingLink: PendingLink;
}

function AccountRoot({ token, pendingLink }: SignedInRootProps) {
  const linking = useMemo(
    () => ({ ...signedInLinking, getInitialURL: pendingLink.takeLink }),
    [pendingLink],
  );
  const { data: account } = useAccountQuery();
  if (useIsRestoring()) {
    return null;
  }
  if (!account) {
    return (
      <NavigationRoot>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen
            name="AccountLoading"
            component={AccountLoadingScreen}
          />
        </RootStack.Navigator>
      </NavigationRoot>
    );
  }
  return (
    <AccountContext value={account}>
      <ChatProvider token={token}>
        <PhotoUploadsProvider>
          <NavigationRoot linking={linking}>
            <SignedInStack />
          </NavigationRoot>
        </PhotoUploadsProvider>
      </ChatProvider>
    </AccountContext>
  );
}

export function SignedInRoot(props: SignedInRootProps) {
  const { queryClient, accountStorage } = useSession();
  const persistOptions = useMemo(
    () => createPersistOptions(accountStorage),
    [accountStorage],
  );
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <AccountRoot {...props} />
    </PersistQueryClientProvider>
  );
}
