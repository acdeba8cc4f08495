import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
  wrap?: boolean;
};

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...viewProps }: Props) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...props }: Props) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
