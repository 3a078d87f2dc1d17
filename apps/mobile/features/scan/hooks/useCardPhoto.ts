import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/lib/device/DeviceContext';
import type { ImageSource, LocalImage } from '@/lib/device/imagePicker';
import { useToast } from '@/ui/feedback/ToastProvider';

export interface CardPhoto {
  /** Changes with each pick and rotation. */
  id: string;
  image: LocalImage;
  source: ImageSource;
}

interface CardPhotoControls {
  photo: CardPhoto | null;
  isCameraDenied: boolean;
  /** A pick or a rotation is in progress. */
  isPending: boolean;
  /** A cancelled pick keeps the current photo. */
  pickPhoto(source: ImageSource): void;
  rotatePhoto(photo: CardPhoto): void;
  clearPhoto(): void;
}

export function useCardPhoto(): CardPhotoControls {
  const { t } = useTranslation('scan');
  const { generateId, imageEditor, imagePicker } = useDevice();
  const showToast = useToast();
  const [photo, setPhoto] = useState<CardPhoto | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runExclusively(failureMessage: string, action: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    await action().catch(() => showToast({ variant: 'error', message: failureMessage }));
    isPendingRef.current = false;
    setIsPending(false);
  }

  function pickPhoto(source: ImageSource): void {
    void runExclusively(t(`source.failed.${source}`), async () => {
      const result = await imagePicker.pickImage(source);
      if (source === 'camera') setIsCameraDenied(result.status === 'permissionDenied');
      if (result.status === 'permissionDenied') setPhoto(null);
      if (result.status === 'picked') setPhoto({ id: generateId(), image: result.image, source });
    });
  }

  function rotatePhoto({ image, source }: CardPhoto): void {
    void runExclusively(t('crop.rotationFailed'), async () => {
      setPhoto({ id: generateId(), image: await imageEditor.rotateClockwise(image), source });
    });
  }

  return { photo, isCameraDenied, isPending, pickPhoto, rotatePhoto, clearPhoto: () => setPhoto(null) };
}
