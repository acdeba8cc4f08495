import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useMemberQueueItems } from '../../offline/useQueue';
import { Notice } from '../feedback/Notice';

type Props = { memberId: string };

/** Says that unsent items are kept, without showing them to whoever holds the phone. */
export function UnsentItemsNotice({ memberId }: Props) {
  const { t } = useTranslation();
  const count = useMemberQueueItems(memberId).length;
  if (count === 0) return null;
  return <Notice icon={CloudUpload} message={t('session.unsent.kept', { count })} />;
}
