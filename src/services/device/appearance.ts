import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '../types';

export const appearance: SystemAppearance = {
  setScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
};
