import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

type Props = {
  rowNumber: number;
  status: Schemas['ImportRowStatus'];
  title: string;
  details?: string;
  caption?: string;
  errors: string[];
};

const STATUS_ICONS = {
  valid: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  duplicate: { icon: Copy, color: 'textSecondary' },
} as const;

/** One row of the file, numbered as in the spreadsheet. */
export function SpreadsheetRow({ rowNumber, status, title, details, caption, errors }: Props) {
  const { t } = useTranslation();
  return (
    <Row accessible align="flex-start" gap="sm" style={styles.row}>
      <AppText variant="secondary" tabular style={styles.number}>
        {rowNumber}
      </AppText>
      <Column gap="none" grow>
        <AppText variant="strong" numberOfLines={2}>
          {title || t('imports.noEmail')}
        </AppText>
        {details ? <AppText variant="secondary">{details}</AppText> : null}
        {caption ? (
          <AppText variant="secondary" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
        {errors.map((message) => (
          <AppText key={message} variant="secondary" color="danger" style={styles.error}>
            {message}
          </AppText>
        ))}
      </Column>
      <View role="img" aria-label={t(`imports.rowStatus.${status}`)}>
        <Icon {...STATUS_ICONS[status]} size={20} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  error: { paddingTop: SPACING.xs },
  number: { minWidth: 22, paddingTop: 2 },
});
