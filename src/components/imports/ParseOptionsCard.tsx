import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import type { ParseOptions } from '../../hooks/imports/useImportUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeSkippedRows } from '../../utils/imports';
import { Notice } from '../feedback/Notice';
import { OptionSheet } from '../pickers/OptionSheet';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';

type Props = { preview: Schemas['ImportPreview']; onChange: (options: ParseOptions) => void };

/** States each choice that the server made in parsing the file, and lets the admin change it. */
export function ParseOptionsCard({ preview, onChange }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  const { sheet, sheets, date_order: dateOrder, skipped_row_numbers: skippedRows } = preview;
  const hasSheetChoice = sheets.length > 1;

  function switchDateOrder(): void {
    const otherOrder = dateOrder === 'day_first' ? 'month_first' : 'day_first';
    onChange({ sheet: sheet ?? undefined, date_order: otherOrder });
  }

  function selectSheet(name: string | null): void {
    setIsChoosingSheet(false);
    if (name && name !== sheet) onChange({ sheet: name });
  }

  return (
    <>
      {(hasSheetChoice || dateOrder) && (
        <ListCard>
          {hasSheetChoice && (
            <ListRow
              leading={<IconBadge icon={Sheet} />}
              title={t('imports.sheet.current', { name: sheet })}
              subtitle={t('imports.sheet.hint', { total: sheets.length })}
              trailing={
                <LinkButton
                  label={t('imports.sheet.change')}
                  disabled={!isOnline}
                  onPress={() => setIsChoosingSheet(true)}
                />
              }
            />
          )}
          {dateOrder && (
            <ListRow
              leading={
                <IconBadge
                  icon={CalendarDays}
                  tone={preview.is_date_order_certain ? 'brand' : 'warning'}
                />
              }
              title={t(`imports.dateOrder.${dateOrder}.title`)}
              subtitle={t(`imports.dateOrder.${dateOrder}.example`)}
              trailing={
                <LinkButton
                  label={t('imports.dateOrder.switch')}
                  disabled={!isOnline}
                  onPress={switchDateOrder}
                />
              }
            />
          )}
        </ListCard>
      )}
      {dateOrder && !preview.is_date_order_certain && (
        <Notice tone="warning" message={t('imports.dateOrder.uncertain')} />
      )}
      {skippedRows.length > 0 && <Notice message={describeSkippedRows(skippedRows)} />}
      <OptionSheet
        title={t('imports.sheet.title')}
        isVisible={isChoosingSheet}
        options={sheets.map((name) => ({ id: name, title: name }))}
        selectedIds={[sheet]}
        onSelect={selectSheet}
        onClose={() => setIsChoosingSheet(false)}
      />
    </>
  );
}
