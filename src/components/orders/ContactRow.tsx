import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { findContactLinks } from '../../utils/contactLinks';
import { joinDetails } from '../../utils/text';
import { useFeedback } from '../feedback/FeedbackContext';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

const CHANNEL_ICONS = { call: Phone, whatsapp: MessageCircle, email: Mail };

/** Opens the contact's only channel, or a menu of its channels. */
export function ContactRow({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const { showMenu, showToast } = useFeedback();
  const actions = findContactLinks(contact).map(({ channel, url }) => ({
    label: t(`orders.contact.${channel}`),
    icon: CHANNEL_ICONS[channel],
    worksOffline: true,
    onPress: () => openURL(url).catch(() => showToast(t('orders.contact.failed'), 'danger')),
  }));
  const [firstAction] = actions;
  return (
    <ListRow
      title={contact}
      subtitle={joinDetails(...actions.map(({ label }) => label)) || t('orders.contact.label')}
      leading={<IconBadge icon={firstAction?.icon ?? User} tone="success" />}
      onPress={actions.length > 1 ? () => showMenu(contact, actions) : firstAction?.onPress}
    />
  );
}
