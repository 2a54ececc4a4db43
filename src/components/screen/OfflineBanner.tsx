import { StyleSheet } from 'react-native';

import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { RADII, SPACING } from '../../constants/theme';
import { useConnectivity } from '../../contexts/ConnectivityContext';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useTone } from '../useTone';

export function OfflineBanner() {
  const connectivity = useConnectivity();
  const isOffline = connectivity === 'offline';
  const { backgroundStyle, foreground } = useTone(
    isOffline ? 'warning' : 'success',
  );
  if (connectivity === 'online') {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={[styles.banner, backgroundStyle]}
    >
      <Icon
        name={isOffline ? 'wifi-off' : 'wifi'}
        size={18}
        color={foreground}
      />
      <Text variant="captionStrong" color={foreground}>
        {isOffline ? ERROR_MESSAGES.offline : 'Back online'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.sm, borderRadius: RADII.chip },
});
