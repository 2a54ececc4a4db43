import {
  Alert,
  DevSettings,
  TurboModuleRegistry,
  type TurboModule,
} from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/native/createDeviceServices';
import { createFakeVendorServices } from './createFakeVendorServices';
import { createDevActions } from './devActions';

const API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return `http://${new URL(scriptURL).hostname}:${API_PORT}`;
}

function confirmCancellation(): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert('Fake store', 'Cancel the subscription?', [
      { text: 'Keep', onPress: () => resolve(false) },
      { text: 'Cancel it', onPress: () => resolve(true) },
    ]),
  );
}

const services = {
  apiUrl: getApiUrl(),
  ...createDeviceServices(),
  ...createFakeVendorServices(confirmCancellation),
};

for (const { group, label, runAction } of createDevActions(services, () =>
  DevSettings.reload(),
)) {
  DevSettings.addMenuItem(`${group}: ${label}`, async () =>
    Alert.alert(await runAction()),
  );
}

export function DevApp() {
  return <App services={services} />;
}
