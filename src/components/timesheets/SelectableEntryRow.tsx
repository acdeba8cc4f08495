import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useMe } from '../../hooks/session/useMe';
import { useRuntime } from '../../runtime';
import { SIZES } from '../../theme/tokens';
import { canReviewEntry, type EntrySelection } from '../../utils/entrySelection';
import { formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { CheckMark } from '../ui/CheckMark';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { TimeEntryRow } from './TimeEntryRow';

type CheckboxProps = { entry: Schemas['TimeEntry']; selection: EntrySelection };

/** Has a checkbox when the signed-in member may approve or reject `entry`. */
export const SelectableEntryRow = memo(function SelectableEntryRow({
  entry,
  selection,
  showsStatus,
}: CheckboxProps & { showsStatus: boolean }) {
  return (
    <Row gap="none" align="stretch">
      {canReviewEntry(useMe(), entry) && <EntryCheckbox entry={entry} selection={selection} />}
      <Column grow>
        <TimeEntryRow entry={entry} showsStatus={showsStatus} />
      </Column>
    </Row>
  );
});

function EntryCheckbox({ entry, selection }: CheckboxProps) {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const isSelected = useSyncExternalStore(selection.subscribe, () => selection.hasEntry(entry.id));

  function handlePress(): void {
    haptics.play('selection');
    selection.toggleEntry(entry);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('timesheets.review.selectEntry', {
        name: entry.member_name,
        range: formatEntryTimeRange(entry),
      })}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <CheckMark checked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the card's padding, and the box lines up with the avatar.
  checkbox: { width: SIZES.touchTarget + 2, marginLeft: -14, paddingLeft: 14, paddingTop: 20 },
});
