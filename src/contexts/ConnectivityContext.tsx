import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';

const RESTORED_DURATION_MS = 2500;

/** `restored` is the first moments online after being offline. */
type Connectivity = 'online' | 'offline' | 'restored';

const ConnectivityContext = createContext<Connectivity>('online');

export function ConnectivityProvider({ children }: PropsWithChildren) {
  const { connectivity: monitor } = useServices();
  const [connectivity, setConnectivity] = useState<Connectivity>('online');

  useEffect(
    () =>
      monitor.subscribe(isOnline => {
        onlineManager.setOnline(isOnline);
        setConnectivity(previous => {
          if (!isOnline) {
            return 'offline';
          }
          return previous === 'offline' ? 'restored' : previous;
        });
      }),
    [monitor],
  );

  useEffect(() => {
    if (connectivity !== 'restored') {
      return;
    }
    const timer = setTimeout(
      () => setConnectivity('online'),
      RESTORED_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ConnectivityContext value={connectivity}>{children}</ConnectivityContext>
  );
}

export function useConnectivity(): Connectivity {
  return useContext(ConnectivityContext);
}
