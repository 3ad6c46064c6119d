import { createConfirmationText } from '../confirmationText';

const SENDER = {
  businessName: 'Juniper Hair',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
  smsTemplate: '{firstName}: {date} at {time}',
};
const START = '2027-04-15T15:00:00.000Z';
const APPOINTMENT = {
  start: START,
  confirmedStart: null,
  client: { name: 'Maya Chen', phone: '+13125550100' },
};
const REQUEST = { name: 'Lily Chen', phone: '+17735550142', preferredStart: START };

test('fills the stylist’s template for the client', () => {
  expect(createConfirmationText(SENDER, APPOINTMENT, null)).toEqual({
    phone: '+13125550100',
    body: 'Maya: Thu, Apr 15 at 10:00 AM',
  });
});

test('returns null for a client without a phone', () => {
  const client = { name: 'Maya Chen', phone: null };
  expect(createConfirmationText(SENDER, { ...APPOINTMENT, client }, null)).toBeNull();
});

test('addresses the reply to a request to its sender', () => {
  expect(createConfirmationText(SENDER, APPOINTMENT, REQUEST)).toEqual({
    phone: '+17735550142',
    body: 'Lily: Thu, Apr 15 at 10:00 AM',
  });
});

test('asks for agreement when the start differs from the requested one', () => {
  const request = { ...REQUEST, preferredStart: '2027-04-14T15:00:00.000Z' };
  expect(createConfirmationText(SENDER, APPOINTMENT, request).body).toContain(
    'Thu, Apr 15 at 10:00 AM for you instead. Does that work?',
  );
});

test('says that the appointment moved when another start was confirmed', () => {
  const appointment = { ...APPOINTMENT, confirmedStart: '2027-04-14T15:00:00.000Z' };
  expect(createConfirmationText(SENDER, appointment, null).body).toContain(
    'moved to Thu, Apr 15 at 10:00 AM',
  );
});
