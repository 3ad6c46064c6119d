import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useSession } from '../../core/session/useSession';
import type { RecordChanges } from '../../core/sync/RecordWriter';

export function useUpdateStylist() {
  const { stylistId } = useSession();
  return useWriteMutation((writer, changes: RecordChanges<'stylist'>) =>
    writer.update('stylist', stylistId, changes),
  );
}
