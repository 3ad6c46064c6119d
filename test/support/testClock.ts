/** Tuesday 13 April 2027, 09:41 in Chicago. */
export const TEST_NOW = '2027-04-13T14:41:00.000Z';

/** A clock that moves only when the test moves it. */
export function createTestClock(now = TEST_NOW) {
  let nowMs = Date.parse(now);
  return {
    getNowMs: () => nowMs,
    setNow(instant: string) {
      nowMs = Date.parse(instant);
    },
    advance(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
