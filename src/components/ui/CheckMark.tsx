import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon } from './Icon';

type Props = { checked: boolean };

/** The box alone. The Touchable around it carries the checkbox role and state. */
export function CheckMark({ checked }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={15} color="onBrand" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
