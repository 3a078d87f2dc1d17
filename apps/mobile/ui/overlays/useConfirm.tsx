import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { AppText } from '@/ui/text/AppText';

import { usePrompt } from './PromptProvider';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const showPrompt = usePrompt();
  return async ({ title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive }) => {
    const answer = await showPrompt<boolean>({
      title,
      renderContent: (submitAnswer) => (
        <>
          {message ? <AppText tone="mutedForeground">{message}</AppText> : null}
          <View style={styles.buttons}>
            <PillButton
              variant={isDestructive ? 'destructive' : 'primary'}
              size="large"
              label={confirmLabel}
              onPress={() => submitAnswer(true)}
            />
            <PillButton variant="secondary" size="large" label={cancelLabel} onPress={() => submitAnswer(false)} />
          </View>
        </>
      ),
    });
    return answer === true;
  };
}

/** Asks whether to drop unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, paddingTop: spacing.sm } });
