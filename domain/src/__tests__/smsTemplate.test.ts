import { DEFAULT_SMS_TEMPLATE } from '../entities/stylist';
import { fillSmsTemplate, findUnknownPlaceholder, insertPlaceholder } from '../smsTemplate';

const sender = {
  businessName: 'Juniper Hair',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};
const recipient = { name: 'Maya Chen', start: '2027-04-13T15:00:00.000Z' };

describe('fillSmsTemplate', () => {
  test('fills the default template in the business time zone', () => {
    expect(fillSmsTemplate(DEFAULT_SMS_TEMPLATE, sender, recipient)).toBe(
      'Hi Maya, you’re booked at Juniper Hair on Tue, Apr 13 at 10:00 AM. See you then!',
    );
  });

  test('uses the 24-hour clock when the stylist does', () => {
    expect(fillSmsTemplate('{time}', { ...sender, uses24HourClock: true }, recipient)).toBe(
      '10:00',
    );
  });

  test('replaces every occurrence of a placeholder', () => {
    expect(fillSmsTemplate('{firstName} {firstName}', sender, recipient)).toBe('Maya Maya');
  });

  test.each(['$&', '{time}', '$1', 'Zoë'])('keeps the first name %s literal', name => {
    expect(fillSmsTemplate('Hi {firstName}!', sender, { ...recipient, name })).toBe(`Hi ${name}!`);
  });

  test.each(['Cut & Color #1', '$& {time}'])('keeps the business name %s literal', businessName => {
    expect(fillSmsTemplate('{businessName}', { ...sender, businessName }, recipient)).toBe(
      businessName,
    );
  });

  test('leaves an unknown placeholder unchanged', () => {
    expect(fillSmsTemplate('{constructor}', sender, recipient)).toBe('{constructor}');
  });
});

describe('findUnknownPlaceholder', () => {
  test('returns a misspelled placeholder', () => {
    expect(findUnknownPlaceholder('Hi {firstname} at {time}')).toBe('{firstname}');
  });

  test('returns undefined for the default template', () => {
    expect(findUnknownPlaceholder(DEFAULT_SMS_TEMPLATE)).toBeUndefined();
  });
});

describe('insertPlaceholder', () => {
  test('replaces the selected text', () => {
    expect(insertPlaceholder('Hi there!', 'firstName', { start: 3, end: 8 })).toEqual({
      template: 'Hi {firstName}!',
      cursorIndex: 14,
    });
  });

  test.each([
    [2, 'at {time} sharp'],
    [3, 'at {time} sharp'],
  ])('separates the token from adjacent words at index %i', (index, expected) => {
    expect(insertPlaceholder('at sharp', 'time', { start: index, end: index }).template).toBe(
      expected,
    );
  });
});
