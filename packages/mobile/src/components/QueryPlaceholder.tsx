import type { ReactElement } from 'react';
import { getErrorMessage } from '../services/errors';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface Props {
  query: { error: Error | null; refetch: () => unknown };
  errorTitle: string;
  rowCount: number;
}

/** The error or loading state of a query that has no data yet. */
export function QueryPlaceholder({
  query,
  errorTitle,
  rowCount,
}: Props): ReactElement {
  return query.error ? (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    <ListSkeleton rowCount={rowCount} />
  );
}
