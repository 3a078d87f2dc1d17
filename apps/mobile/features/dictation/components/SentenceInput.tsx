import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import { LIMITS } from '@/lib/limits';
import { sizes, spacing } from '@/lib/theme/metrics';
import { typography } from '@/lib/theme/typography';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Banner } from '@/ui/feedback/Banner';
import { BareInput, type BareInputProps } from '@/ui/inputs/BareInput';
import { FieldError } from '@/ui/inputs/FieldError';

import { useDictation } from '../hooks/useDictation';
import { useDictationSupport } from '../hooks/useDictationSupport';
import { LiveTranscript } from './LiveTranscript';
import { RecordingBar } from './RecordingBar';

interface SentenceInputProps extends Omit<BareInputProps, 'maxLength' | 'style'> {
  /** For screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** `stacked` puts the buttons below the text, `inline` beside it. */
  layout?: 'stacked' | 'inline';
  minLineCount?: number;
  /** The text scrolls beyond this. */
  maxLineCount?: number;
  /** Longer text stays in the field with an error; the caller must refuse to submit it. */
  characterLimit?: number;
  error?: string;
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  onRecordingStart?(): void;
  onRecordingEnd?(): void;
}

/** The input for every sentence that the app asks for. It has no frame: put it in a `Card` without padding. */
export function SentenceInput({
  label,
  layout = 'stacked',
  minLineCount = 1,
  maxLineCount = 8,
  characterLimit = LIMITS.textLength,
  error,
  leadingAction,
  trailingAction,
  onRecordingStart,
  onRecordingEnd,
  ...inputProps
}: SentenceInputProps): ReactElement {
  const { t } = useTranslation(['dictation', 'common']);
  const { systemLinks } = useDevice();
  const { languageTag, availability } = useDictationSupport();
  const { recording, problem, startRecording, stopRecording } = useDictation(languageTag, inputProps.onChangeText);
  const { value } = inputProps;
  const isInline = layout === 'inline' && !recording;
  const { lineHeight } = typography.body;
  const heightLimits = { minHeight: minLineCount * lineHeight, maxHeight: maxLineCount * lineHeight };
  const shownError = value.trim().length > characterLimit ? t('common:tooLong', { limit: characterLimit }) : error;

  function handleMicPress(): void {
    onRecordingStart?.();
    startRecording(value, onRecordingEnd);
  }

  return (
    <View style={layout === 'inline' ? styles.inlineContainer : styles.stackedContainer}>
      <View style={isInline ? styles.inlineBody : styles.stackedBody}>
        <View style={[styles.text, isInline && styles.inlineText]}>
          {recording ? (
            <LiveTranscript text={value} finalLength={recording.finalLength} style={heightLimits} />
          ) : (
            <BareInput aria-label={label} multiline autoCapitalize="sentences" style={heightLimits} {...inputProps} />
          )}
        </View>
        {recording ? (
          <RecordingBar recording={recording} onStop={stopRecording} />
        ) : (
          <View style={styles.actions}>
            {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
            {availability === 'available' && (
              <RoundButton variant="filled" icon={Mic} label={t('start')} onPress={handleMicPress} />
            )}
            {trailingAction}
          </View>
        )}
      </View>
      {shownError ? (
        <View style={styles.text}>
          <FieldError message={shownError} />
        </View>
      ) : null}
      {problem && (
        <Banner
          icon={MicOff}
          message={t(`problem.${problem}`)}
          action={
            problem === 'permissionDenied'
              ? { label: t('common:openSettings'), onPress: systemLinks.openAppSettings }
              : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedContainer: { gap: spacing.sm, padding: spacing.md },
  inlineContainer: { gap: spacing.xs, padding: spacing.xs + spacing.xxs },
  stackedBody: { gap: spacing.sm },
  inlineBody: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  inlineText: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  leadingAction: { marginRight: 'auto' },
});
