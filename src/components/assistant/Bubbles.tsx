import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { ReferenceRow } from './ReferenceRow';

// Amounts, durations and percentages. The capture group keeps them at the odd indexes of a split.
const FIGURE_PATTERN = /(-?R\$\s?[\d.,]*\d|\d+h \d\d|\d+%)/;

export function QuestionBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <AppText color="onBrand">{text}</AppText>
    </View>
  );
}

export const AnswerBubble = memo(function AnswerBubble({
  message,
}: {
  message: Schemas['AssistantMessage'];
}) {
  const styles = useStyles();
  const lines = message.text.split('\n');
  const heading = message.outcome === 'answered' ? lines.shift() : undefined;
  return (
    <View style={[styles.bubble, styles.answer, message.refs.length > 0 && styles.linkedAnswer]}>
      {heading && (
        <AppText variant="chip" color="brandText">
          {heading}
        </AppText>
      )}
      <Row gap="sm" align="flex-start">
        {['forbidden', 'write_refused'].includes(message.outcome) && (
          <View>
            <Icon icon={Lock} />
          </View>
        )}
        <AppText selectable style={styles.sentence}>
          {lines
            .join('\n')
            .split(FIGURE_PATTERN)
            .map((part, index) =>
              index % 2 ? (
                <AppText key={index} variant="strong">
                  {part.replace(' ', '\u00A0')}
                </AppText>
              ) : (
                part
              ),
            )}
        </AppText>
      </Row>
      {message.refs.length > 0 && (
        <Column gap="none">
          {message.refs.map((reference, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <ReferenceRow reference={reference} />
            </Fragment>
          ))}
        </Column>
      )}
    </View>
  );
});

/** Shown while the request is pending, or after it failed with `errorMessage`. */
export function PendingBubble({
  errorMessage,
  onRetry,
}: {
  errorMessage?: string;
  onRetry: () => void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={[styles.bubble, styles.answer]}>
      {errorMessage ? (
        <Column gap="sm" align="flex-start">
          <AppText color="danger">{errorMessage}</AppText>
          <Button
            compact
            variant="secondary"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={onRetry}
          />
        </Column>
      ) : (
        <Row gap="sm">
          <ActivityIndicator color={colors.brandText} aria-hidden />
          <AppText color="textSecondary">{t('assistant.waiting')}</AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '94%',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.brand,
  },
  answer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  linkedAnswer: { width: '94%', paddingBottom: SPACING.xs },
  sentence: { flexShrink: 1 },
}));
