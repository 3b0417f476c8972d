import { setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies text to the system clipboard', async () => {
  await clipboard.copyText('K7MQ4TZP');

  expect(setStringAsync).toHaveBeenCalledWith('K7MQ4TZP');
});
