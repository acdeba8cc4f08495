import { HomeHeader } from '../../components/home/HomeHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useMe } from '../../hooks/session/useMe';
import { DOMAINS } from '../../navigation/domains';

export function HomeScreen() {
  const { role } = useMe();
  const cards = DOMAINS.flatMap((domain) => domain.homeCards?.[role] ?? []);
  const headerActions = DOMAINS.flatMap((domain) => domain.homeHeaderActions ?? []);
  return (
    <Screen
      header={
        <HomeHeader>
          {headerActions.map((Action, index) => (
            <Action key={index} />
          ))}
        </HomeHeader>
      }
    >
      <ScrollBody>
        {cards.map((Card, index) => (
          <Card key={index} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
