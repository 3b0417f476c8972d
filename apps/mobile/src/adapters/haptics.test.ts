import { impactAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics');

test('plays a light impact', () => {
  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
