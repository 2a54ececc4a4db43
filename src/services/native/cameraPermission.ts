import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented in ios/Fanlight/CameraPermission.m. */
interface CameraPermissionModule extends TurboModule {
  requestAccess(): Promise<boolean>;
}

/**
 * react-native-image-picker opens the iOS camera without checking access, which
 * shows a black viewfinder after a refusal. On Android it starts the system
 * camera app, which needs no permission.
 */
export async function requestCameraPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return true;
  }
  return TurboModuleRegistry.getEnforcing<CameraPermissionModule>(
    'CameraPermission',
  ).requestAccess();
}
