import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollContent } from '../../components/ScrollContent';
import type { RemoteData } from '../../stores/api/useRemoteData';
import { useErrorMessage } from '../shared/useErrorMessage';

const SKELETON_ROW_COUNT = 3;

/** Stands in for data that is not cached: a skeleton, or the error with Retry. */
export function LoadingState({ remoteData }: { remoteData: RemoteData<unknown> }) {
  const getErrorMessage = useErrorMessage();
  if (remoteData.error) {
    return <ErrorState message={getErrorMessage(remoteData.error)} onRetry={remoteData.refresh} />;
  }
  return (
    <ScrollContent>
      <ListSkeleton rowCount={SKELETON_ROW_COUNT} />
    </ScrollContent>
  );
}
