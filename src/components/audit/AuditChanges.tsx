import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Stack';

type Props = { row: Schemas['AuditLogDetail'] };

const MAX_INLINE_LENGTH = 30;

/** Both sides of an edit, or the one side that a creation or a deletion has. */
export function AuditChanges({ row: { before, after, changes } }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (changes.length === 0) return null;
  if (!before || !after) {
    return (
      <ListCard>
        <CardHeader title={t(`audit.sections.${after ? 'created' : 'deleted'}`)} />
        {changes.map((change) => (
          <SnapshotRow
            key={change.label}
            label={change.label}
            value={change.after ?? change.before ?? t('audit.emptyValue')}
          />
        ))}
      </ListCard>
    );
  }
  return (
    <ListCard>
      <CardHeader title={t('audit.sections.updated')} />
      {changes.map((change) => (
        <Column key={change.label} gap="sm" style={styles.change}>
          <AppText variant="strong">{change.label}</AppText>
          <Row gap="sm" align="stretch">
            <ValueBox side="before" value={change.before} />
            <ValueBox side="after" value={change.after} />
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

function SnapshotRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  if (value.length <= MAX_INLINE_LENGTH) return <DetailRow label={label} value={value} />;
  return (
    <Column gap="xs" style={styles.change}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText>{value}</AppText>
    </Column>
  );
}

function ValueBox({ side, value }: { side: 'before' | 'after'; value: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[styles.box, styles[side]]}>
      <AppText variant="chip" color={side === 'after' ? 'brandText' : 'textSecondary'}>
        {t(`audit.${side}`)}
      </AppText>
      <AppText color={value === null ? 'textSecondary' : 'textPrimary'}>
        {value ?? t('audit.emptyValue')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  change: { paddingVertical: SPACING.md },
  box: { flex: 1, gap: 2, padding: SPACING.md, borderRadius: RADIUS.input },
  before: { backgroundColor: colors.surfaceRaised },
  after: { backgroundColor: tones.brand.background },
}));
