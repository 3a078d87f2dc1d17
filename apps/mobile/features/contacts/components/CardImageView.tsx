import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durations, radii, sizes } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { RoundButton } from '@/ui/controls/RoundButton';
import { ViewerModal } from '@/ui/overlays/ViewerModal';

import { ZoomableImage } from './ZoomableImage';

/** 85 × 55 mm. A taller image is letterboxed, so that it does not fill the screen. */
const MIN_ASPECT_RATIO = 85 / 55;

/** A card image that opens full screen on a tap. */
export function CardImageView({ uri, onRemove }: { uri: string; onRemove?(): void }): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(MIN_ASPECT_RATIO);

  function removeImage(): void {
    setIsViewerOpen(false);
    onRemove?.();
  }

  return (
    <>
      <PressTarget
        aria-label={t('cardImage.open')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio }]}
      >
        <Image
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          transition={durations.fast}
          onLoad={({ source }) => setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))}
          style={StyleSheet.absoluteFill}
        />
      </PressTarget>
      <ViewerModal
        isOpen={isViewerOpen}
        title={t('cardImage.title')}
        action={onRemove && <RoundButton icon={Trash} label={t('cardImage.remove')} onPress={removeImage} />}
        onRequestClose={() => setIsViewerOpen(false)}
      >
        <ZoomableImage uri={uri} label={t('cardImage.title')} />
      </ViewerModal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: sizes.border.thin,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
