import Plus from 'lucide-react-native/icons/plus';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; disabled?: boolean };

/** The create action of a list. */
export function Fab({ label, onPress, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.fab}>
      <Icon icon={Plus} size={26} color="onBrand" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
