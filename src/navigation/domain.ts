import type { ComponentType } from 'react';

import type { Role } from '../api/types';
import type { RootStackParamList, ScreenProps, TabParamList } from './types';

export type ScreenMap = { [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>> };

/** What one domain adds to the app. */
export type Domain = {
  /** Screens behind sign-in. */
  screens?: ScreenMap;
  /** Screens that open with or without a session. */
  publicScreens?: ScreenMap;
  tabs?: { [Name in keyof TabParamList]?: ComponentType };
  homeCards?: { [Name in Role]?: ComponentType[] };
  homeHeaderActions?: ComponentType[];
  /** Hooks that run while a member is signed in. */
  sessionHooks?: (() => void)[];
};
