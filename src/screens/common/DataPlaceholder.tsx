import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollContent } from '../../components/ScrollContent';
import type { RemoteData } from '../../stores/api/useRemoteData';
import { useErrorMessage } from './useErrorMessage';

interface DataPlaceholderProps {
  sources: RemoteData<unknown>[];
  errorTitle?: string;
  /** A list's skeleton when absent. */
  skeleton?: ReactNode;
}

/** Stands in for content until every source has data: a skeleton, or the error with Retry. */
export function DataPlaceholder({ sources, errorTitle, skeleton }: DataPlaceholderProps) {
  const getErrorMessage = useErrorMessage();
  const error = sources.find((source) => source.data === undefined && source.error)?.error;

  if (error) {
    const refreshSources = () => sources.forEach((source) => source.refresh());
    return (
      <ErrorState title={errorTitle} message={getErrorMessage(error)} onRetry={refreshSources} />
    );
  }
  return (
    skeleton ?? (
      <ScrollContent scrollEnabled={false}>
        <ListSkeleton />
      </ScrollContent>
    )
  );
}
