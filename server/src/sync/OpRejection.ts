export class OpRejection extends Error {
  override name = 'OpRejection';

  constructor(
    readonly code: 'invalid_op' | 'read_only' | 'create_rejected',
    message: string,
  ) {
    super(message);
  }
}
