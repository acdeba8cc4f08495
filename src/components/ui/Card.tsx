import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';
import { Touchable } from './Touchable';

type CardProps = { children: ReactNode; onPress?: () => void; style?: StyleProp<ViewStyle> };

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.frame, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows, with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

type CardHeaderProps = { title: string; action?: { label: string; onPress: () => void } };

/** The first child of a ListCard. */
export function CardHeader({ title, action }: CardHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <LinkButton {...action} />}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: 14, gap: SPACING.md },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
