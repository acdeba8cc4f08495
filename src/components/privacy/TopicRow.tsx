import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';

type Props = { icon: LucideIcon; tone?: Tone; title: string; text: string };

/** A row of a ListCard whose text is never truncated. */
export function TopicRow({ icon, tone, title, text }: Props) {
  return (
    <Row align="flex-start" style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
