import { useRouter } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { LIMITS } from '@/lib/limits';
import { cleanText } from '@/lib/validation';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Card } from '@/ui/layout/Card';

import { useAutomaticDraftOpening } from '../hooks/useAutomaticDraftOpening';
import { useCapture } from '../hooks/useCapture';
import { useUnsentText } from '../hooks/useUnsentText';

export function CaptureBox(): ReactElement {
  const { t } = useTranslation('capture');
  const router = useRouter();
  const { confirmSentence } = useCapture();
  const [text, setText] = useUnsentText();
  const [activity, setActivity] = useState<'typing' | 'dictating' | null>(null);
  const isSubmittingRef = useRef(false);
  const { length } = cleanText(text);
  useAutomaticDraftOpening(activity !== null || length > 0);

  async function submitText(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    Keyboard.dismiss();
    endTyping();
    await confirmSentence(text, { onDraftStored: () => setText('') });
    isSubmittingRef.current = false;
  }

  // The input's blur can arrive after dictation has started.
  function endTyping(): void {
    setActivity((current) => (current === 'typing' ? null : current));
  }

  return (
    <Card isRaised style={styles.card}>
      <SentenceInput
        label={t('box.prompt')}
        placeholder={t('box.prompt')}
        value={text}
        onChangeText={setText}
        onFocus={() => setActivity('typing')}
        onBlur={endTyping}
        onRecordingStart={() => setActivity('dictating')}
        onRecordingEnd={() => setActivity(null)}
        leadingAction={
          <RoundButton variant="filled" icon={ScanLine} label={t('box.scan')} onPress={() => router.push('/scan')} />
        }
        trailingAction={
          <RoundButton
            variant="brand"
            icon={ArrowUp}
            label={t('box.submit')}
            isDisabled={length === 0 || length > LIMITS.textLength}
            onPress={() => void submitText()}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
