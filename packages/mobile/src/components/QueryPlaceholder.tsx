import type { ReactElement } from 'react';
import { getErrorMessage } from '../services/errors';
import { ErrorState } from './ErrorState';
import { RetryBanner } from './RetryBanner';
import { ListSkeleton } from './Skeleton';

export interface PlaceholderQuery {
  error: Error | null;
  refetch: () => unknown;
}

interface Props {
  query: PlaceholderQuery;
  errorTitle: string;
  rowCount?: number;
  /** Shows the error as a banner, for a query that fills part of a screen. */
  isInline?: boolean;
}

/** The error or loading state of a query that has no data yet. */
export function QueryPlaceholder({
  query: { error, refetch },
  errorTitle,
  rowCount,
  isInline = false,
}: Props): ReactElement {
  if (error === null) {
    return <ListSkeleton rowCount={rowCount} />;
  }
  return isInline ? (
    <RetryBanner title={errorTitle} error={error} onRetry={refetch} />
  ) : (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(error)}
      onRetry={refetch}
    />
  );
}
