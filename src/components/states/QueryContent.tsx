import type { ReactNode } from 'react';

import type { QueryStatus } from '../../api/queryStatus';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { SkeletonShape } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  skeleton = 'detail',
  children,
}: QueryContentProps<Data>) {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
