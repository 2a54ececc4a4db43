import { useNavigation } from '@react-navigation/native';

import { getErrorMessage, isAccessError } from '../../api/errors';
import type { QueryStatus } from '../../api/queryStatus';
import { useConnectivity } from '../../contexts/ConnectivityContext';
import { ScrollBody } from '../screen/ScrollBody';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

function UnavailableState({ error }: { error: unknown }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="door"
      title="No longer available"
      message={getErrorMessage(error)}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

/** What a screen shows while its query has no data: loading, offline, refused or failed. */
export function QueryPlaceholder({
  query,
  skeleton,
}: {
  query: QueryStatus;
  skeleton?: SkeletonShape;
}) {
  const isOffline = useConnectivity() === 'offline';
  if (isAccessError(query.error)) {
    return (
      <ScrollBody>
        <UnavailableState error={query.error} />
      </ScrollBody>
    );
  }
  if (isOffline) {
    return (
      <ScrollBody>
        <EmptyState
          illustration="cloud"
          title="No connection"
          message="This will load as soon as you're back online."
        />
      </ScrollBody>
    );
  }
  if (query.error) {
    return (
      <ScrollBody>
        <EmptyState
          illustration="cloud"
          title="That didn't load"
          message={getErrorMessage(query.error)}
          action={{
            label: 'Retry',
            isLoading: query.isFetching,
            onPress: () => void query.refetch(),
          }}
        />
      </ScrollBody>
    );
  }
  return <Skeleton shape={skeleton} />;
}
