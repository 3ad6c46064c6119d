import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies text to the system clipboard', async () => {
  await clipboard.copyText('See you Tuesday');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('See you Tuesday');
});
