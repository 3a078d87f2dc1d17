import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/lib/theme/metrics';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Fractions from -1 to 1 of the distance that the zoomed image can move, so zooming out recenters it.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)));
  const pan = Gesture.Pan().onChange((event) => {
    const overflow = (scale.get() - 1) / 2;
    if (overflow === 0) return;
    panX.set(clamp(panX.get() + event.changeX / (overflow * width), -1, 1));
    panY.set(clamp(panY.get() + event.changeY / (overflow * height), -1, 1));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) [panX, panY].forEach((fraction) => fraction.set(0));
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, { duration: durations.normal }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * overflow * width },
        { translateY: panY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
