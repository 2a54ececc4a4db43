import { format, isToday } from 'date-fns';
import { StyleSheet } from 'react-native';

import type { QueryStatus } from '../../api/queryStatus';
import { SPACING } from '../../constants/theme';
import { useConnectivity } from '../../contexts/ConnectivityContext';
import { joinDetails } from '../../utils/text';
import { Row } from '../Layout';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** Says how old cached content is, while it cannot be refreshed. */
export function StaleDataNotice({ query }: { query: QueryStatus }) {
  const isOffline = useConnectivity() === 'offline';
  if ((!isOffline && !query.error) || query.dataUpdatedAt === 0) {
    return null;
  }
  const updatedAt = format(
    query.dataUpdatedAt,
    isToday(query.dataUpdatedAt) ? 'HH:mm' : 'd MMM, HH:mm',
  );
  return (
    <Row justify="center" style={styles.notice}>
      <Text variant="label" color="textMuted">
        {joinDetails(!isOffline && "Couldn't refresh", `Updated ${updatedAt}`)}
      </Text>
      {!isOffline && (
        <TextButton
          label="Retry"
          variant="labelStrong"
          onPress={() => void query.refetch()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: SPACING.sm } });
