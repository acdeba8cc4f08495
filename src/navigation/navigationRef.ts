import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, as a tapped notification or a link does. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
