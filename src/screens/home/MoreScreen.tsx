import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { TILE_GROUPS } from '../../components/home/moreTiles';
import { TileGrid } from '../../components/home/TileGrid';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useMe } from '../../hooks/session/useMe';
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
            <TileGrid tiles={tiles} />
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
