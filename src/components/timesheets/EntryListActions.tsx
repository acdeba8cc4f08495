import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useRole } from '../../hooks/session/useMe';
import type { useEntrySelection } from '../../hooks/timesheets/useEntrySelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsTabScreen } from '../layout/ScreenHeader';
import { IconButton } from '../ui/IconButton';
import { LinkButton } from '../ui/LinkButton';

type Props = ReturnType<typeof useEntrySelection>;

const LINK_MIN_WINDOW_WIDTH = 320;

/** The header's actions. Where its label does not fit, the selection action is an icon. */
export function EntryListActions(props: Props) {
  const { selection, hasSelection, hasReviewableEntry, isSelecting, selectUnflagged } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useIsTabScreen();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  if (!useRole().isManager) return null;

  const action = hasSelection
    ? { label: t('timesheets.review.clearSelection'), onPress: () => selection.setEntries([]) }
    : {
        label: t('timesheets.review.selectUnflagged'),
        disabled: isSelecting || !isOnline,
        onPress: selectUnflagged,
      };
  const selectionButton =
    isTab && width / fontScale >= LINK_MIN_WINDOW_WIDTH ? (
      <LinkButton {...action} />
    ) : (
      <IconButton icon={hasSelection ? ListX : ListChecks} {...action} />
    );
  return (
    <>
      {hasReviewableEntry && selectionButton}
      {isTab && (
        <IconButton
          icon={Table}
          filled
          label={t('timesheets.weekSheet.title')}
          onPress={() => navigation.navigate('WeekSheet')}
        />
      )}
    </>
  );
}
