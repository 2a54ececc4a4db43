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
import type { Services } from './services/services';

function SessionRoot() {
  const { token } = useSession();
  return token === null ? <SignedOutRoot /> : <SignedInRoot token={token} />;
}

export function App({ services }: { services: Services }) {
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
                      <SessionRoot />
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
