import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useMe } from '../../hooks/session/useMe';
import { openRecord } from '../../navigation/openRecord';
import { SIZES, SPACING } from '../../theme/tokens';
import { ENTITY_ICONS } from '../../utils/entityIcons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Intent = Schemas['AssistantMessage']['intent'];
type Props = { reference: Schemas['AssistantReference']; intent: Intent };

/** "See all" under these answers opens the entries of that status. */
const ENTRY_STATUSES: Partial<Record<Intent, Schemas['EntryStatus']>> = {
  pending_hours: 'pending',
  rejected_entries: 'rejected',
};

export function ReferenceRow({ reference: { type, id, label, detail }, intent }: Props) {
  const navigation = useNavigation();
  const { role } = useMe();

  function openReference(): void {
    const status = ENTRY_STATUSES[intent];
    if (status && !id) navigation.navigate('TimeEntries', { status });
    else openRecord({ entity: type, id }, role);
  }

  return (
    <Touchable onPress={openReference} style={styles.row}>
      <Icon icon={ENTITY_ICONS[type]} size={16} color="brandText" />
      <AppText variant="secondary" color="textPrimary" numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" tabular>
        {detail}
      </AppText>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
