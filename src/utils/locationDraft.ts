import { t } from 'i18next';
import { z } from 'zod';

/** Fails while the new-location form of a LocationChoiceField is open. */
export const noLocationDraft = z
  .boolean()
  .refine((hasDraft) => !hasDraft, { error: () => t('locations.draft.unsaved') });
