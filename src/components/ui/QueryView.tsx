import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: Props<Data>) {
  if (query.isPending) return skeleton;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return children(query.data);
}
