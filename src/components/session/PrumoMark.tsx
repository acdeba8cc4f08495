import { Image, StyleSheet, View } from 'react-native';

import { DEFAULT_BRAND_COLOR } from '../../theme/theme';

type Props = { size: number };

export function PrumoMark({ size }: Props) {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Image source={require('../../../assets/mark.png')} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DEFAULT_BRAND_COLOR,
  },
  // The asset has the wide margin that Android's adaptive icon needs.
  image: { width: '125%', height: '125%' },
});
