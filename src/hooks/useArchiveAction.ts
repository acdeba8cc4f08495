import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { useFeedback, type MenuAction } from '../components/feedback/FeedbackContext';

type Options = {
  /** The translations that hold the `archive` and `restore` texts. */
  namespace: 'locations' | 'warehouse';
  isArchived: boolean;
  mutate: (verb: 'archive' | 'restore') => Promise<unknown>;
};

/** The menu action that restores a record, or archives it after a confirmation. */
export function useArchiveAction({ namespace, isArchived, mutate }: Options): MenuAction {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const verb = isArchived ? 'restore' : 'archive';
  const label = t(`${namespace}.${verb}.action`);

  async function toggleArchived(): Promise<void> {
    const isConfirmed =
      isArchived ||
      (await confirm({
        title: t(`${namespace}.archive.title`),
        message: t(`${namespace}.archive.message`),
        confirmLabel: label,
      }));
    if (isConfirmed) await runAction(() => mutate(verb), t(`${namespace}.${verb}.done`));
  }

  return { label, icon: isArchived ? ArchiveRestore : Archive, onPress: toggleArchived };
}
