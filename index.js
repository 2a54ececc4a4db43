import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { readBuildSettings } from './src/services/native/buildSettings';
import { createDeviceServices } from './src/services/native/createDeviceServices';
import { unconfiguredVendorServices } from './src/services/unconfiguredVendorServices';

const services = {
  ...readBuildSettings(),
  ...createDeviceServices(),
  ...unconfiguredVendorServices,
};

function ProductionApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ProductionApp);
