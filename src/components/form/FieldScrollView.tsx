import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useFieldScroll } from '../../hooks/useFieldScroll';
import { FieldScrollContext } from './FieldScrollContext';

type Props = Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'refreshControl'> & {
  /** The form's `submitCount`. Each change scrolls to the first field error. */
  submitCount?: number;
  /** Fills its parent. Otherwise it is as tall as its content, and shrinks to fit. */
  grow?: boolean;
};

/** A ScrollView that keeps the focused input visible while the keyboard shrinks it. */
export function FieldScrollView({
  submitCount = 0,
  grow,
  refreshControl,
  contentContainerStyle,
  children,
}: Props) {
  const { scrollRef, contentRef, ...handlers } = useFieldScroll(submitCount);
  const growthStyle = { flexGrow: grow ? 1 : 0 };
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The iOS decimal keypad has no key that closes it.
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      refreshControl={refreshControl}
      onScroll={handlers.handleScroll}
      onLayout={handlers.handleLayout}
      onContentSizeChange={handlers.handleContentSizeChange}
      style={growthStyle}
      contentContainerStyle={growthStyle}
    >
      <View ref={contentRef} collapsable={false} style={[growthStyle, contentContainerStyle]}>
        <FieldScrollContext value={handlers.registerTarget}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}
