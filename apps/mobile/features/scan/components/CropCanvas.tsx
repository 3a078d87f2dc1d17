import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LocalImage } from '@/lib/device/imagePicker';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/metrics';

import { getFitScale, type Size } from '../model/cropGeometry';
import { CropFrame, type CropFrameProps, HANDLE_OVERHANG } from './CropFrame';

interface CropCanvasProps extends Pick<CropFrameProps, 'crop' | 'isEnabled'> {
  image: LocalImage;
}

/** Dims the photo outside the crop rectangle, with a border that is wide enough to reach every edge. */
function Scrim({ crop, imageSize, scale }: Omit<CropFrameProps, 'isEnabled'>): ReactElement {
  const styles = useStyles();
  const borderWidth = Math.ceil(Math.max(imageSize.width, imageSize.height) * scale);
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = crop.get();
    return {
      left: left * scale - borderWidth,
      top: top * scale - borderWidth,
      width: width * scale + 2 * borderWidth,
      height: height * scale + 2 * borderWidth,
    };
  });
  return <Animated.View style={[styles.scrim, { borderWidth }, positionStyle]} />;
}

export function CropCanvas({ image, crop, isEnabled }: CropCanvasProps): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const imageSize = { width: image.width, height: image.height };
  const scale = getFitScale(imageSize, {
    width: area.width - 2 * HANDLE_OVERHANG,
    height: area.height - 2 * HANDLE_OVERHANG,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('crop.photo')}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={styles.area}
    >
      {scale > 0 && (
        <View>
          <View style={[styles.photo, { width: image.width * scale, height: image.height * scale }]}>
            <Image source={{ uri: image.uri }} contentFit="fill" cachePolicy="none" style={StyleSheet.absoluteFill} />
            <Scrim crop={crop} imageSize={imageSize} scale={scale} />
          </View>
          <CropFrame crop={crop} imageSize={imageSize} scale={scale} isEnabled={isEnabled} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { margin: HANDLE_OVERHANG, overflow: 'hidden', borderRadius: radii.input },
  scrim: { position: 'absolute', borderColor: colors.scrim },
}));
