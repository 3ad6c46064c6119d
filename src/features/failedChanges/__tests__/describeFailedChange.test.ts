import { createFormatters } from '@foilio/domain/formatters';
import { TEST_NOW } from '../../../../test/support/testClock';
import { createTestStylist } from '../../../../test/support/testSession';
import { describeFailedChange } from '../describeFailedChange';

const formatters = createFormatters(createTestStylist());
const fields = { service: 'Gloss', date: TEST_NOW, priceChargedCents: 8000 };

it('titles a visit with its client', () => {
  const change = { entity: 'visit', fields, clientName: 'Maya Chen' };
  expect(describeFailedChange(change, formatters)).toMatchObject({
    title: 'Maya Chen',
    subtitle: 'Visit · Gloss · Tue, Apr 13 · $80',
  });
});

it('titles a visit without a client with its service', () => {
  const change = { entity: 'visit', fields, clientName: null };
  expect(describeFailedChange(change, formatters).title).toBe('Gloss');
});

it.each([
  ['priceChargedCents', 'Check the price.'],
  ['postIds', 'Check the details.'],
])('describes the invalid field %s as "%s"', (invalidField, expected) => {
  const change = { entity: 'visit', fields, kind: 'rejectedUpdate', invalidField };
  expect(describeFailedChange(change, formatters).reason).toContain(expected);
});
