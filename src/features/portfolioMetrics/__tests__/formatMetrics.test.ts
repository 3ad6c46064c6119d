import { formatMetrics } from '../formatMetrics';

test('omits the views of a post that was requested without being opened', () => {
  const text = formatMetrics({ viewCount: 0, requestCount: 1, bookingCount: 1 });
  expect(text).toMatch(/^1\srequest · 1\sbooked$/);
});
