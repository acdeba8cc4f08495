import { StyleSheet, View } from 'react-native';

import { getAccent } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

type Props = { name: string; size?: number };

export function Avatar({ name, size = 38 }: Props) {
  const { background, foreground } = getAccent(useTheme(), name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
