import { ImportDetailScreen } from '../../screens/imports/ImportDetailScreen';
import { ImportsScreen } from '../../screens/imports/ImportsScreen';
import type { Domain } from '../domain';

export const imports: Domain = {
  screens: { Imports: ImportsScreen, ImportDetail: ImportDetailScreen },
};
