import { isProActive } from '../plan';

const PRO = { plan: 'pro', proUntil: '2027-04-01T00:00:00.000Z' };

it('keeps Pro for 7 days after proUntil', () => {
  expect(isProActive(PRO, Date.parse('2027-04-08T00:00:00.000Z'))).toBe(true);
});

it('ends Pro after the grace period', () => {
  expect(isProActive(PRO, Date.parse('2027-04-08T00:00:00.001Z'))).toBe(false);
});

it('gives no grace period once the server has ended the plan', () => {
  expect(isProActive({ ...PRO, plan: 'free' }, Date.parse('2027-04-02T00:00:00.000Z'))).toBe(false);
});
