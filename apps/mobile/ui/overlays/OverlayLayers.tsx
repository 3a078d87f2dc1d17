import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { ToastView } from '@/ui/feedback/ToastView';

// iOS presents a modal only from the frontmost one, and nothing draws above a modal. Each modal is
// therefore a layer, and prompts and toasts render inside the frontmost layer.

const ROOT_LAYER_ID = 'root';

interface LayerStack {
  /** From back to front. */
  layerIds: string[];
  setLayerIds: Dispatch<SetStateAction<string[]>>;
  prompt: ReactNode;
}

const LayerStackContext = createContext<LayerStack | null>(null);

export function OverlayLayers({ prompt, children }: { prompt: ReactNode; children: ReactNode }): ReactElement {
  const [layerIds, setLayerIds] = useState([ROOT_LAYER_ID]);
  return (
    <LayerStackContext value={{ layerIds, setLayerIds, prompt }}>
      {children}
      <LayerOutlet layerId={ROOT_LAYER_ID} />
    </LayerStackContext>
  );
}

/** Adds a layer while `isPresented` and returns the id for its `LayerOutlet`. */
export function useOverlayLayer(isPresented: boolean): string {
  const layerId = useId();
  const setLayerIds = useContext(LayerStackContext)?.setLayerIds;
  useEffect(() => {
    if (!isPresented || !setLayerIds) return;
    setLayerIds((layerIds) => [...layerIds, layerId]);
    return () => setLayerIds((layerIds) => layerIds.filter((otherId) => otherId !== layerId));
  }, [isPresented, layerId, setLayerIds]);
  return layerId;
}

/** Whether any sheet, viewer or prompt is presented. */
export function useIsOverlayOpen(): boolean {
  const stack = useContext(LayerStackContext);
  return stack === null || stack.layerIds.length > 1 || stack.prompt !== null;
}

export function LayerOutlet({ layerId }: { layerId: string }): ReactElement | null {
  const stack = useContext(LayerStackContext);
  if (stack?.layerIds.at(-1) !== layerId) return null;
  return (
    <>
      <ToastView edge={layerId === ROOT_LAYER_ID ? 'bottom' : 'top'} />
      {/* A prompt's own sheet must not become a layer, or the prompt would move into itself. */}
      <LayerStackContext value={null}>{stack.prompt}</LayerStackContext>
    </>
  );
}
