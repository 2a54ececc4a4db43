import { StyleSheet } from 'react-native';

import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { RADII, SPACING } from '../../constants/theme';
import { useConnectivity } from '../../contexts/ConnectivityContext';
import { useAnnouncement } from '../accessibility';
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
  const message = {
    online: undefined,
    offline: ERROR_MESSAGES.offline,
    restored: 'Back online',
  }[connectivity];
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row
      role="status"

      justify="center"
      style={[styles.banner, backgroundStyle]}
    >
      <Icon
        name={isOffline ? 'wifi-off' : 'wifi'}
        size={18}
        color={foreground}
      />
      <Text variant="captionStrong" color={foreground}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.sm, borderRadius: RADII.chip },
});
