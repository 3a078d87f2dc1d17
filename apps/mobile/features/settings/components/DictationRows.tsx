import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDictationSupport } from '@/features/dictation/hooks/useDictationSupport';
import { DICTATION_LANGUAGE_NAMES } from '@/features/dictation/model/dictationLanguages';
import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useDevice } from '@/lib/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { settingsChanged } from '@/lib/store/slices/settings';
import { spacing } from '@/lib/theme/metrics';
import { Banner } from '@/ui/feedback/Banner';
import { useToast } from '@/ui/feedback/ToastProvider';
import { Row } from '@/ui/lists/Row';
import { useOptionPicker } from '@/ui/overlays/useOptionPicker';

const APP_LANGUAGE = 'app';

/** The dictation language, and below it the reason when the microphone is hidden. */
export function DictationRows(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { speechRecognizer } = useDevice();
  const pickOption = useOptionPicker();
  const showToast = useToast();
  const chosenTag = useAppSelector((state) => state.settings.dictationLanguage);
  const { languageTag, availability, checkAvailability } = useDictationSupport();
  const { isPending, runRequest } = useRequestWithToast();

  async function pickLanguage(): Promise<void> {
    const languageOptions = Object.entries(DICTATION_LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));
    const choice = await pickOption({
      title: t('dictation.pickerTitle'),
      options: [{ value: APP_LANGUAGE, label: t('dictation.appLanguage') }, ...languageOptions],
      selectedValue: chosenTag ?? APP_LANGUAGE,
    });
    if (choice) dispatch(settingsChanged({ dictationLanguage: choice === APP_LANGUAGE ? null : choice }));
  }

  async function downloadLanguage(): Promise<void> {
    await speechRecognizer.downloadLanguage(languageTag);
    showToast({ variant: 'info', message: t('dictation.downloadStarted') });
    checkAvailability();
  }

  return (
    <>
      <Row
        hasChevron
        icon={Mic}
        title={t('dictation.title')}
        value={DICTATION_LANGUAGE_NAMES[languageTag]}
        onPress={pickLanguage}
      />
      {availability === 'unsupported' && (
        <View style={styles.notice}>
          <Banner icon={Info} message={t('dictation.unsupported')} />
        </View>
      )}
      {availability === 'languageNotInstalled' && (
        <Row
          icon={Download}
          tone="brand"
          title={t('dictation.download')}
          subtitle={t('dictation.notInstalled')}
          isLoading={isPending}
          onPress={() => runRequest(downloadLanguage)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md } });
