import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { CrashScreen } from './components/states/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { ConnectivityProvider } from './contexts/ConnectivityContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionProvider, useSession } from './contexts/SessionContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutRoot } from './navigation/SignedOutRoot';
import { usePendingLink, type PendingLink } from './navigation/usePendingLink';
import type { Services } from './services/services';

function SessionRoot({ pendingLink }: { pendingLink: PendingLink }) {
  const { token } = useSession();
  useEffect(
    () => (token === null ? pendingLink.captureLinks() : undefined),
    [pendingLink, token],
  );
  return token === null ? (
    <SignedOutRoot />
  ) : (
    <SignedInRoot token={token} pendingLink={pendingLink} />
  );
}

export function App({ services }: { services: Services }) {
  const pendingLink = usePendingLink();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <ConnectivityProvider>
                  <ToastHost>
                    <SessionProvider>
                      <SessionRoot pendingLink={pendingLink} />
                    </SessionProvider>
                  </ToastHost>
                </ConnectivityProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
