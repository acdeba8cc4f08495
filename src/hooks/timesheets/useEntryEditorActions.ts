import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { buildRepeatPrefill } from '../../utils/timeEntryForm';

/** The two ways into the editor from a stored entry, for its menu and its footer. */
export function useEntryEditorActions(entry: Schemas['TimeEntry']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    editAction: {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('TimeEntryEditor', { id: entry.id }),
    },
    repeatAction: {
      label: t('timesheets.detail.repeat'),
      icon: Repeat,
      worksOffline: true,
      onPress: () => navigation.navigate('TimeEntryEditor', { prefill: buildRepeatPrefill(entry) }),
    },
  };
}
