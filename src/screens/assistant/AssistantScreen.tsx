import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { AnswerBubble, PendingBubble, QuestionBubble } from '../../components/assistant/Bubbles';
import { Composer } from '../../components/assistant/Composer';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { QueryView } from '../../components/feedback/QueryView';
import { StateView } from '../../components/feedback/StateView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Stack';
import { useConversation, useSuggestions } from '../../hooks/assistant/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/tokens';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const conversation = useConversation();
  const { history, messages, openQuestion } = conversation;
  const listRef = useRef<FlatList>(null);
  const roleSuggestions = useSuggestions();
  const suggestions = messages[0]?.suggestions.length ? messages[0].suggestions : roleSuggestions;
  const isDisabled = !useIsOnline() || conversation.isWaiting;

  function askQuestion(text: string): void {
    conversation.askQuestion(text);
    // A long answer does not fit above the keyboard.
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  async function clearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.action'),
      destructive: true,
    });
    if (isConfirmed) await runAction(conversation.clearHistory, t('assistant.clear.done'));
  }

  const suggestionChips = suggestions.map((text) => (
    <Chip key={text} label={text} disabled={isDisabled} onPress={() => askQuestion(text)} />
  ));
  // The list is inverted, so its header is at the bottom.
  const listHeader = (
    <Column>
      {openQuestion && <QuestionBubble text={openQuestion} />}
      {openQuestion && (
        <PendingBubble
          errorMessage={conversation.error?.message}
          onRetry={conversation.retryQuestion}
        />
      )}
      <ChipRow>{suggestionChips}</ChipRow>
    </Column>
  );
  return (
    <Screen
      title={t('assistant.title')}
      actions={
        messages.length > 0 && (
          <IconButton icon={Trash} label={t('assistant.clear.action')} onPress={clearHistory} />
        )
      }
      footer={<Composer disabled={isDisabled} onSend={askQuestion} />}
    >
      {messages.length > 0 || openQuestion ? (
        <FlatList
          ref={listRef}
          inverted
          data={messages}
          renderItem={({ item }) => (
            <Column>
              <QuestionBubble text={item.question} />
              <AnswerBubble message={item} />
            </Column>
          )}
          ListHeaderComponent={listHeader}
          onEndReached={() =>
            history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      ) : (
        <ScrollBody>
          <QueryView query={history}>
            {() => (
              <Column gap="none" align="center">
                <StateView
                  icon={Sparkles}
                  title={t('assistant.empty.title')}
                  message={t('assistant.empty.message')}
                />
                {suggestionChips}
              </Column>
            )}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
