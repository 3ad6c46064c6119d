import { findDevelopmentSources } from '../../scripts/findDevelopmentSources';

test('finds sources under dev/ and test/', () => {
  const sourcePaths = ['/app/index.js', '/app/dev/phone.ts', 'test/support/fakes.ts'];
  expect(findDevelopmentSources(sourcePaths, '/app')).toEqual([
    'dev/phone.ts',
    'test/support/fakes.ts',
  ]);
});

test('accepts a directory of the same name elsewhere', () => {
  const sourcePaths = ['/dev/app/node_modules/library/dev/index.js', '/dev/app/device/index.ts'];
  expect(findDevelopmentSources(sourcePaths, '/dev/app')).toEqual([]);
});
