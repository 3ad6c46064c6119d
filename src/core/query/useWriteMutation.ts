import { useMutation } from '@tanstack/react-query';
import { useSession } from '../session/useSession';
import type { RecordWriter } from '../sync/RecordWriter';

/**
 * Runs `write` in one transaction. A thrown error rolls it back and shows a message, so `write`
 * returns expected outcomes such as a conflict instead of throwing them.
 */
export function useWriteMutation<Variables = void, Result = void>(
  write: (writer: RecordWriter, variables: Variables) => Promise<Result>,
) {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => session.write(writer => write(writer, variables)),
  });
}
