import { Linking } from 'react-native';
import { systemSettings } from './system-settings';

test('opens the system settings of the app', async () => {
  await systemSettings.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
