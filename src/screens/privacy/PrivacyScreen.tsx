import Bug from 'lucide-react-native/icons/bug';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopicRow } from '../../components/privacy/TopicRow';
import { AppText } from '../../components/ui/AppText';
import { CardHeader, ListCard } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';

const SECTIONS = [
  {
    name: 'collected',
    topics: [
      { name: 'account', icon: User },
      { name: 'work', icon: Clock },
      { name: 'location', icon: MapPin },
      { name: 'payment', icon: KeyRound },
      { name: 'devices', icon: Smartphone },
      { name: 'assistant', icon: Sparkles },
      { name: 'imports', icon: FileSpreadsheet },
      { name: 'activity', icon: ScrollText },
    ],
  },
  {
    name: 'shared',
    topics: [
      { name: 'company', icon: Users },
      { name: 'maps', icon: MapIcon },
      { name: 'crashes', icon: Bug },
    ],
  },
  {
    name: 'rights',
    topics: [
      { name: 'access', icon: Download },
      { name: 'deletion', icon: Eraser },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.policy.title')}>
      <ScrollBody refreshable={false}>
        <HeroCard>
          <AppText variant="figure" role="heading">
            {t('privacy.policy.headline')}
          </AppText>
          <AppText color="textSecondary">{t('privacy.policy.summary')}</AppText>
        </HeroCard>
        {SECTIONS.map((section) => (
          <ListCard key={section.name}>
            <CardHeader title={t(`privacy.policy.sections.${section.name}`)} />
            {section.topics.map(({ name, icon }) => (
              <TopicRow
                key={name}
                icon={icon}
                title={t(`privacy.policy.topics.${name}.title`)}
                text={t(`privacy.policy.topics.${name}.text`)}
              />
            ))}
          </ListCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
