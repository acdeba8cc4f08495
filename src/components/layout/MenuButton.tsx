import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { useFeedback, type MenuAction } from '../feedback/FeedbackContext';
import { IconButton } from '../ui/IconButton';

type Props = {
  title: string;
  /** Tells the button apart from the header's, for a screen reader. */
  label?: string;
  actions: (MenuAction | false | null | undefined)[];
};

/** The header's overflow menu. Falsy actions are skipped; with none left, so is the button. */
export function MenuButton({ title, label, actions }: Props) {
  const { t } = useTranslation();
  const { showMenu } = useFeedback();
  const availableActions = actions.filter((action) => !!action);
  if (availableActions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label={label ?? t('common.moreActions')}
      onPress={() => showMenu(title, availableActions)}
    />
  );
}
