import { parseBirthday } from '../values/parseBirthday';
import { importFile } from './importFile';

const parse = (text: string) => parseBirthday(text, 'monthFirst', 2027);

test.each([
  '1988-05-09',
  '1988/5/9',
  '19880509',
  '1988-05-09T00:00:00Z',
  '5/9/1988',
  '5/9/88',
  '5/9/1988 12:00:00 AM',
  'May 9, 1988',
  'Monday, May 9th, 1988',
  '9 May 1988',
  '9-May-88',
  '32272',
])('reads %s as 9 May 1988', text => {
  expect(parse(text)).toEqual({ birthDay: 9, birthMonth: 5, birthYear: 1988 });
});

test.each([
  '--05-09',
  '0000-05-09',
  '1604-05-09',
  '1900-05-09',
  '5/9',
  'May 9',
  '9-May',
  '5/9/2027',
])('reads %s as 9 May without a year', text => {
  expect(parse(text)).toEqual({ birthDay: 9, birthMonth: 5, birthYear: null });
});

test.each(['1990-02-29', '4/31/1990', '13/13/1990', 'May 1988', '1988', 'spring'])(
  'returns null for %s',
  text => {
    expect(parse(text)).toBeNull();
  },
);

test('applies the order of a later unambiguous birthday to the whole file', async () => {
  const { clients } = await importFile('Name,DOB\nAna,03/04/1985\nEli,25/03/1990');
  expect(clients[0]).toMatchObject({ birthDay: 3, birthMonth: 4 });
});

test('requires an order when no birthday settles it', async () => {
  await expect(importFile('Name,DOB\nAna,03/04/1985')).rejects.toThrow('03/04/1985 in row 2');
});

test('requires an order when the file uses both', async () => {
  const content = 'Name,DOB\nAna,03/04/1985\nEli,25/03/1990\nMia,03/25/1990';
  await expect(importFile(content)).rejects.toMatchObject({ code: 'ambiguousDate' });
});

test('needs no order when the day equals the month', async () => {
  const { clients } = await importFile('Name,DOB\nAna,04/04/1985');
  expect(clients).toMatchObject([{ birthDay: 4, birthMonth: 4 }]);
});

test('joins separate day, month and year columns', async () => {
  const { clients } = await importFile('Name,Birth Day,Birth Month,Birth Year\nAna,3,April,1985');
  expect(clients).toMatchObject([{ birthDay: 3, birthMonth: 4, birthYear: 1985 }]);
});
