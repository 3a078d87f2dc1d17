import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import type { ImageSource } from '@/lib/device/imagePicker';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { AppText } from '@/ui/text/AppText';

import { CardIllustration } from './CardIllustration';
import { PrivacyNote } from './PrivacyNote';

interface SourceStepProps {
  isCameraDenied: boolean;
  onPick(source: ImageSource): void;
}

export function SourceStep({ isCameraDenied, onPick }: SourceStepProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { systemLinks } = useDevice();
  useAnnouncement(isCameraDenied ? t('denied.title') : null);

  // The camera button stays after a denial, for the user who returns from Settings.
  const footer = (
    <>
      <PrivacyNote />
      <PillButton
        variant={isCameraDenied ? 'secondary' : 'primary'}
        size="large"
        icon={Camera}
        label={t('source.camera')}
        onPress={() => onPick('camera')}
      />
      <PillButton
        variant="secondary"
        size="large"
        icon={Images}
        label={t('source.library')}
        onPress={() => onPick('library')}
      />
    </>
  );

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />} footer={footer}>
      {isCameraDenied ? (
        <MessageView icon={CameraOff} title={t('denied.title')} message={t('denied.message')}>
          <PillButton label={t('common:openSettings')} onPress={() => systemLinks.openAppSettings()} />
        </MessageView>
      ) : (
        <View style={styles.introduction}>
          <CardIllustration />
          <AppText role="heading" variant="title" align="center">
            {t('source.heading')}
          </AppText>
          <AppText variant="secondary" tone="mutedForeground" align="center">
            {t('source.hint')}
          </AppText>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
