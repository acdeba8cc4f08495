import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

type Props = { rowCount?: number };

export function SkeletonList({ rowCount = 4 }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={styles.badge} />
            <Column gap="sm" grow>
              <View style={[styles.line, { width: index % 2 ? '55%' : '75%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
            <View style={[styles.line, styles.figure]} />
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.md },
  badge: { width: 38, height: 38, borderRadius: 11, backgroundColor: colors.border },
  line: { height: 11, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  shortLine: { width: '40%', height: 9 },
  figure: { width: 48 },
}));
