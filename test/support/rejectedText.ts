/** Valid on the device. `corruptRejectedText` makes the server reject an op that contains it. */
export const REJECTED_TEXT = 'Prefers mornings';

/** Simulates a server whose validation is stricter than the app's, by inserting a NUL. */
export function corruptRejectedText<Request>(syncRequest: Request): Request {
  return JSON.parse(JSON.stringify(syncRequest).replaceAll(REJECTED_TEXT, '\\u0000'));
}
