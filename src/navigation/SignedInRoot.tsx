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
import { useSession } from '../contexts/SessionContext';
import { signedInLinking } from './linking';
import { NavigationRoot, RootStack } from './NavigationRoot';
import { SignedInStack } from './SignedInStack';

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

function AccountRoot({ token }: { token: string }) {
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
        <NavigationRoot linking={signedInLinking}>
          <SignedInStack />
        </NavigationRoot>
      </ChatProvider>
    </AccountContext>
  );
}

export function SignedInRoot({ token }: { token: string }) {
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
      <AccountRoot token={token} />
    </PersistQueryClientProvider>
  );
}
