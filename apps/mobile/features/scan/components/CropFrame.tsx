import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { CropRectangle } from '@/lib/device/imageEditor';
import { sizes } from '@/lib/theme/metrics';

import { type Corner, moveCrop, resizeCrop, type Size } from '../model/cropGeometry';
import { CornerBracket, CORNERS } from './CornerBracket';

/** How far a handle extends beyond the photo. The parent must include it: Android ignores touches outside a view. */
export const HANDLE_OVERHANG = sizes.touchTarget / 2;
/** In points. Leaves a draggable body between the handles. */
const MIN_FRAME_SIDE = sizes.touchTarget * 2;

export interface CropFrameProps {
  crop: SharedValue<CropRectangle>;
  imageSize: Size;
  /** Points per pixel. */
  scale: number;
  isEnabled: boolean;
}

/** Drags `corner`, or the whole rectangle when `corner` is null. */
function useDragGesture({ crop, imageSize, scale, isEnabled }: CropFrameProps, corner: Corner | null): PanGesture {
  const startCrop = useSharedValue<CropRectangle | null>(null);
  return Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(() => startCrop.set(crop.get()))
    .onUpdate((event) => {
      const start = startCrop.get();
      if (!start) return;
      const offset = { x: event.translationX / scale, y: event.translationY / scale };
      crop.set(
        corner
          ? resizeCrop(start, corner, offset, imageSize, MIN_FRAME_SIDE / scale)
          : moveCrop(start, offset, imageSize),
      );
    });
}

function CornerHandle({ corner, ...frameProps }: CropFrameProps & { corner: Corner }): ReactElement {
  const { crop, scale } = frameProps;
  const gesture = useDragGesture(frameProps, corner);
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = crop.get();
    return { left: (corner.isLeft ? left : left + width) * scale, top: (corner.isTop ? top : top + height) * scale };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.absolute, positionStyle]}>
        <CornerBracket corner={corner} tone="cropHandle" />
      </Animated.View>
    </GestureDetector>
  );
}

export function CropFrame(frameProps: CropFrameProps): ReactElement {
  const { crop, scale } = frameProps;
  const gesture = useDragGesture(frameProps, null);
  const bodyStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = crop.get();
    return {
      left: HANDLE_OVERHANG + left * scale,
      top: HANDLE_OVERHANG + top * scale,
      width: width * scale,
      height: height * scale,
    };
  });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.absolute, bodyStyle]} />
      </GestureDetector>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <CornerHandle key={name} corner={corner} {...frameProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ absolute: { position: 'absolute' } });
