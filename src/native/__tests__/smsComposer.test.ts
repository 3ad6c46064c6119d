import { Linking } from 'react-native';
import { smsComposer } from '../smsComposer';
import { setPlatform } from './setPlatform';

const BODY = 'Zoë: Cut & Color #1';
const ENCODED_BODY = 'Zo%C3%AB%3A%20Cut%20%26%20Color%20%231';

test.each([
  ['ios', `sms:+13125550142&body=${ENCODED_BODY}`],
  ['android', `sms:+13125550142?body=${ENCODED_BODY}`],
])('encodes the whole text in the link on %s', async (platform, expectedUrl) => {
  setPlatform(platform);
  expect(await smsComposer.openComposer('+13125550142', BODY)).toBe('opened');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports an unavailable composer when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await smsComposer.openComposer('+13125550142', BODY)).toBe('unavailable');
});
