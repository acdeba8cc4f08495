import type { Page } from '@playwright/test';

import type { Member } from '../../../e2e/support/api';
import type { Role } from '../../../src/api/types';
import type * as portuguese from '../../../src/i18n/pt-BR';
import type { RootStackParamList, TabParamList } from '../../../src/navigation/types';

export type Scene = {
  page: Page;
  member: Member;
  /** The app's text in the variant's language. */
  texts: typeof portuguese;
};

export type ScreenSpec = {
  route: keyof RootStackParamList | keyof TabParamList;
  params?: object;
  /** A list route whose first row supplies the `id` param. */
  listPath?: string;
  /** Brings the screen to a later state, such as an open sheet. It needs the sample data. */
  step?: { name: string; run: (scene: Scene) => Promise<void> };
};

/** Each screen appears under the role that uses it most, and again where it differs by role. */
export type RoleScreens = Partial<Record<Role, ScreenSpec[]>>;

export function listRoutes(...routes: ScreenSpec['route'][]): ScreenSpec[] {
  return routes.map((route) => ({ route }));
}

export function listRecordRoutes(listPath: string, ...routes: ScreenSpec['route'][]): ScreenSpec[] {
  return routes.map((route) => ({ route, listPath }));
}
