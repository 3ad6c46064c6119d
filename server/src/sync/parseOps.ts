import { syncOpSchema, type RejectedOp, type SyncOp } from '@foilio/domain/sync/protocol';

/** An op that is malformed is rejected alone. */
export function parseOps(rawOps: { id: string }[]): { ops: SyncOp[]; rejectedOps: RejectedOp[] } {
  const ops: SyncOp[] = [];
  const rejectedOps: RejectedOp[] = [];
  for (const rawOp of rawOps) {
    const result = syncOpSchema.safeParse(rawOp);
    if (result.success) {
      ops.push(result.data);
    } else {
      const descriptions = result.error.issues.map(
        ({ path, message }) => `${path.join('.')}: ${message}`,
      );
      rejectedOps.push({ id: rawOp.id, code: 'invalid_op', message: descriptions.join('; ') });
    }
  }
  return { ops, rejectedOps };
}
