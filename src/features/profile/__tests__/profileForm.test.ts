import { suggestHandle } from '../profileForm';

test.each([
  ['Juniper & Wren', 'juniper-wren'],
  ['Zoë’s Chair', 'zoes-chair'],
  ['The Very Long Salon Name Here Today', 'the-very-long-salon-name-here'],
  ['✂️', ''],
])('suggests a handle for %s', (businessName, expectedHandle) => {
  expect(suggestHandle(businessName)).toBe(expectedHandle);
});
