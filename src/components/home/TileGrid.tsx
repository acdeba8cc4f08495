import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import type { MoreTile } from './moreTiles';

type Props = { tiles: MoreTile[] };

/** Two tiles a row, or a list where half the window cannot hold a title's longest word. */
export function TileGrid({ tiles }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const items = tiles.map(({ route, icon }) => ({
    leading: <IconBadge icon={icon} />,
    title: t(`home.tiles.${route}.title`),
    subtitle: t(`home.tiles.${route}.description`),
    onPress: () => navigation.navigate(route),
  }));

  if (isNarrow) {
    return (
      <ListCard>
        {items.map((item) => (
          <ListRow key={item.title} {...item} />
        ))}
      </ListCard>
    );
  }
  return (
    <View style={styles.grid}>
      {items.map(({ leading, title, subtitle, onPress }) => (
        <View key={title} style={styles.cell}>
          <Card onPress={onPress} style={styles.tile}>
            {leading}
            <Column gap="none">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="secondary">{subtitle}</AppText>
            </Column>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { width: '50%', padding: SPACING.md / 2 },
  tile: { flexGrow: 1, gap: SPACING.sm },
});
