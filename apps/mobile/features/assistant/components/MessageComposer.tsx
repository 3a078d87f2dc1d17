import { router, useIsFocused } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { LIMITS } from '@/lib/limits';
import { spacing } from '@/lib/theme/metrics';
import { cleanText } from '@/lib/validation';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Banner } from '@/ui/feedback/Banner';
import { useToastOffset } from '@/ui/feedback/ToastProvider';
import { Card } from '@/ui/layout/Card';

const MAX_LINE_COUNT = 5;

export interface MessageComposerHandle {
  /** Puts `text` before anything already typed, and focuses the input. */
  prependText(text: string): void;
}

interface MessageComposerProps {
  ref: Ref<MessageComposerHandle>;
  isOnline: boolean;
  isBusy: boolean;
  onSend(text: string): void;
}

/** Holds its own text, so that typing does not render the message list. */
export function MessageComposer({ ref, isOnline, isBusy, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [height, setHeight] = useState(0);
  const message = cleanText(text);
  const canSend = isOnline && !isBusy && message !== '' && message.length <= LIMITS.textLength;
  useToastOffset(useIsFocused() ? height : 0);

  useImperativeHandle(ref, () => ({
    prependText(prefix) {
      setText((typedText) => (typedText ? `${prefix.trimEnd()} ${typedText}` : prefix));
      inputRef.current?.focus();
    },
  }));

  function sendText(): void {
    if (!canSend) return;
    setText('');
    onSend(message);
  }

  return (
    <View style={styles.composer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message={t('common:aiError.offline')}
          action={{ label: t('searchContacts'), onPress: () => router.navigate('/contacts') }}
        />
      )}
      <Card isRaised style={styles.card}>
        <SentenceInput
          ref={inputRef}
          layout="inline"
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={setText}
          maxLineCount={MAX_LINE_COUNT}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendText}
          trailingAction={
            <RoundButton
              variant="brand"
              icon={ArrowUp}
              label={t('composer.send')}
              isDisabled={!canSend}
              onPress={sendText}
            />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  card: { padding: 0 },
});
