import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
};

export function ListRow({ title, subtitle, leading, trailing, children, onPress }: Props) {
  const maxLineCount = useIsLargeText() ? 4 : 2;
  return (
    <RowFrame onPress={onPress}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? (
        onPress && <Icon icon={ChevronRight} />
      ) : (
        <View style={styles.trailing}>{trailing}</View>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
});
