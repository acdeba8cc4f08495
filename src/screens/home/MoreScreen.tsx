import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TILE_GROUPS, type MoreTile } from '../../components/home/moreTiles';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card, ListCard } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Column, Row } from '../../components/ui/Stack';
import { useMe } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const groups = TILE_GROUPS.map(({ name, tiles }) => ({
    name,
    tiles: tiles.filter((tile) => tile.roles.includes(me.role)),
  })).filter(({ tiles }) => tiles.length > 0);
  return (
    <Screen title={t('home.tabs.MoreTab')}>
      <ScrollBody refreshable={false}>
        <ListCard>
          <ListRow
            leading={<Avatar name={me.name} size={46} />}
            title={me.name}
            subtitle={joinDetails(t(`common.roles.${me.role}`), me.tenant.name)}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListCard>
        {groups.map(({ name, tiles }) => (
          <Fragment key={name}>
            <SectionHeading title={t(`home.groups.${name}`)} />
            <Row align="stretch" wrap>
              {tiles.map((tile) => (
                <Tile key={tile.route} tile={tile} />
              ))}
            </Row>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

function Tile({ tile: { route, icon } }: { tile: MoreTile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(route)} style={styles.tile}>
      <IconBadge icon={icon} />
      <Column gap="none">
        <AppText variant="strong">{t(`home.tiles.${route}.title`)}</AppText>
        <AppText variant="secondary">{t(`home.tiles.${route}.description`)}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm } });
