import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete, selectIsOnline } from '@/lib/store/selectors';
import { Spinner } from '@/ui/feedback/Spinner';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { TabHeader } from '@/ui/layout/TabHeader';

import { ExamplePrompts } from '../components/ExamplePrompts';
import { HistoryMenuButton } from '../components/HistoryMenuButton';
import { MessageComposer, type MessageComposerHandle } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { useConversation } from '../hooks/useConversation';
import { selectHistory } from '../model/history';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'sync']);
  const history = useAppSelector(selectHistory);
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(selectIsFirstSyncComplete);
  const { pendingExchange, isBusy, sendMessage, dropPendingExchange } = useConversation();
  const composerRef = useRef<MessageComposerHandle>(null);

  function editText(text: string): void {
    dropPendingExchange();
    composerRef.current?.prependText(text);
  }

  /** A new message replaces a failed one in the list, so the failed text returns to the composer. */
  function sendTypedText(text: string): void {
    if (pendingExchange?.status === 'failed' && pendingExchange.text !== text) editText(pendingExchange.text);
    void sendMessage(text);
  }

  function renderBody(): ReactElement {
    // An answer from a part of the contacts could wrongly say that nobody matches.
    if (!isLoaded) return <Spinner isCentered label={t('sync:firstSync')} />;
    if (history.length === 0 && !pendingExchange) {
      return <ExamplePrompts isDisabled={!isOnline} onAsk={sendMessage} onStartNote={editText} />;
    }
    return <MessageList history={history} pendingExchange={pendingExchange} onRetry={sendMessage} onEdit={editText} />;
  }

  return (
    // As the root view it ends at the tab bar, so it pads only by the part of the keyboard above that.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <PlainScreen
        header={<TabHeader title={t('tabs.assistant')} actions={history.length > 0 && <HistoryMenuButton />} />}
      >
        {renderBody()}
        <MessageComposer ref={composerRef} isOnline={isOnline} isBusy={isBusy || !isLoaded} onSend={sendTypedText} />
      </PlainScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
