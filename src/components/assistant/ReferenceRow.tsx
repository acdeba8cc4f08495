import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useMe } from '../../hooks/session/useMe';
import { openAssistantReference } from '../../navigation/openRecord';
import { SIZES, SPACING } from '../../theme/tokens';
import { ENTITY_ICONS } from '../../utils/entityIcons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { reference: Schemas['AssistantReference'] };

export function ReferenceRow({ reference }: Props) {
  const { role } = useMe();
  const { type, label, detail } = reference;
  return (
    <Touchable onPress={() => openAssistantReference(reference, role)} style={styles.row}>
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
