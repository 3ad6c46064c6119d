import { Linking } from 'react-native';
import { links } from '../links';

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(links.openUrl('tel:+13125550142')).rejects.toThrow('Unable to open URL');
});

test("opens the app's page in the system settings", async () => {
  await links.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
