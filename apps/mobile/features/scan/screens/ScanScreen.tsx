import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { CropStep } from '../components/CropStep';
import { ReviewStep } from '../components/ReviewStep';
import { SourceStep } from '../components/SourceStep';
import { useCardPhoto } from '../hooks/useCardPhoto';
import type { ScanResult } from '../model/scanResult';

/** All steps share one route, so the saved contact replaces it and Back leads to where the scan started. */
export function ScanScreen(): ReactElement {
  const { photo, isCameraDenied, isPending, pickPhoto, rotatePhoto, clearPhoto } = useCardPhoto();
  const [result, setResult] = useState<ScanResult | null>(null);
  const isCropping = photo !== null && result === null;

  // Android's Back goes one step back, like the button in the header.
  usePreventRemove(isCropping, clearPhoto);

  function renderStep(): ReactElement {
    if (result) return <ReviewStep result={result} />;
    if (!photo) return <SourceStep isCameraDenied={isCameraDenied} onPick={pickPhoto} />;
    return (
      <CropStep
        key={photo.id}
        photo={photo}
        isPhotoPending={isPending}
        onRotate={() => rotatePhoto(photo)}
        onRetake={() => pickPhoto(photo.source)}
        onBack={clearPhoto}
        onScanned={setResult}
      />
    );
  }

  // On iOS, the swipe that goes back would compete with dragging the crop rectangle.
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isCropping }} />
      {renderStep()}
    </>
  );
}
