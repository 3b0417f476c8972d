import { Linking } from 'react-native';

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export const systemSettings: SystemSettings = {
  openSettings: () => Linking.openSettings(),
};
