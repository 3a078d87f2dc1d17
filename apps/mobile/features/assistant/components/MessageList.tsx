import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantMessage } from '@/lib/api/types';
import { spacing } from '@/lib/theme/metrics';

import type { PendingExchange } from '../hooks/useConversation';
import { MessageItem, UserBubble } from './MessageItem';
import { PendingReply } from './PendingReply';

/** The space above a reply that shows the last lines of its question. */
const QUESTION_PREVIEW_HEIGHT = 80;
/** A scroll stops short when the list is laid out again during it, as happens when a reply arrives at once. */
const LAYOUT_DELAY_MS = 100;

interface MessageListProps {
  history: AssistantMessage[];
  pendingExchange: PendingExchange | null;
  onRetry(text: string): void;
  onEdit(text: string): void;
}

type ListItem = AssistantMessage | { id: string; role: 'pendingUser' | 'pendingAssistant'; exchange: PendingExchange };

/** Pending items have the ids of the messages that replace them, so the list keeps its position. */
function listItems(history: AssistantMessage[], exchange: PendingExchange | null): ListItem[] {
  if (!exchange || history.some(({ id }) => id === exchange.replyId)) return history;
  return [
    ...history,
    { id: exchange.messageId, role: 'pendingUser', exchange },
    { id: exchange.replyId, role: 'pendingAssistant', exchange },
  ];
}

export function MessageList({ history, pendingExchange, onRetry, onEdit }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => listItems(history, pendingExchange), [history, pendingExchange]);
  const lastItemId = items.at(-1)?.id;

  /** Scrolls to the end, but not past the start of the last reply, where its best match is. */
  function revealLastReply(animated: boolean): void {
    void listRef.current?.scrollToIndex({ index: items.length - 1, viewOffset: -QUESTION_PREVIEW_HEIGHT, animated });
  }

  const handleReplyChange = useEffectEvent(() => revealLastReply(true));
  useEffect(() => {
    const timer = setTimeout(() => handleReplyChange(), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastItemId, pendingExchange]);

  function renderContent(item: ListItem): ReactElement {
    if (!('exchange' in item)) return <MessageItem message={item} />;
    if (item.role === 'pendingUser') return <UserBubble text={item.exchange.text} />;
    return <PendingReply exchange={item.exchange} onRetry={onRetry} onEdit={onEdit} />;
  }

  return (
    // The keyboard and a growing composer shrink the list, which would hide its end.
    <View style={styles.container} onLayout={() => revealLastReply(false)}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.page },
  item: { paddingBottom: spacing.md },
});
