import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { useDevice } from '@/lib/device/DeviceContext';
import { getRegionCode } from '@/lib/i18n/locale';
import { PillButton } from '@/ui/controls/PillButton';
import { Banner } from '@/ui/feedback/Banner';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import type { CardPhoto } from '../hooks/useCardPhoto';
import { getFullCrop, getInitialCrop } from '../model/cropGeometry';
import { scanCard, type ScanResult } from '../model/scanResult';
import { CropCanvas } from './CropCanvas';
import { PrivacyNote } from './PrivacyNote';

interface CropStepProps {
  /** Read once: give another photo another `key`. */
  photo: CardPhoto;
  isPhotoPending: boolean;
  onRotate(): void;
  onRetake(): void;
  onBack(): void;
  onScanned(result: ScanResult): void;
}

export function CropStep({
  photo,
  isPhotoPending,
  onRotate,
  onRetake,
  onBack,
  onScanned,
}: CropStepProps): ReactElement {
  const { t } = useTranslation('scan');
  const device = useDevice();
  const crop = useSharedValue(getInitialCrop(photo.image));
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<ScanResult | null>(null);
  const isBusy = isReading || isPhotoPending;
  const readLabel = failure ? t('crop.retry') : t('crop.read');

  useAnnouncement(isReading ? t('crop.reading') : null);

  async function readCard(): Promise<void> {
    setIsReading(true);
    const result = await scanCard(device, photo.image, crop.get(), getRegionCode());
    setIsReading(false);
    if (result.status === 'recognized') onScanned(result);
    else setFailure(result);
  }

  const footer = (
    <>
      <ButtonRow isCentered>
        <PillButton
          variant="tinted"
          size="small"
          icon={RotateCw}
          label={t('crop.rotate')}
          isDisabled={isBusy}
          onPress={onRotate}
        />
        <PillButton
          variant="tinted"
          size="small"
          icon={Maximize}
          label={t('crop.selectAll')}
          isDisabled={isBusy}
          onPress={() => crop.set(getFullCrop(photo.image))}
        />
      </ButtonRow>
      {failure && !isReading ? (
        <Banner
          variant={failure.status === 'noText' ? 'warning' : 'error'}
          message={failure.status === 'noText' ? t('crop.noText') : t('crop.failed')}
          action={{ label: t('crop.enterManually'), onPress: () => onScanned(failure) }}
        />
      ) : (
        <PrivacyNote />
      )}
      <ButtonRow>
        <PillButton
          variant="secondary"
          size="large"
          label={t(`crop.retake.${photo.source}`)}
          isDisabled={isBusy}
          onPress={onRetake}
        />
        <PillButton
          isWide
          size="large"
          icon={ScanText}
          label={isReading ? t('crop.reading') : readLabel}
          isLoading={isReading}
          isDisabled={isPhotoPending}
          onPress={readCard}
        />
      </ButtonRow>
    </>
  );

  return (
    <PlainScreen header={<StackHeader title={t('crop.title')} onBack={() => !isBusy && onBack()} />} footer={footer}>
      <CropCanvas image={photo.image} crop={crop} isEnabled={!isBusy} />
    </PlainScreen>
  );
}
