import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 6000;

interface Toast {
  message: string;
  variant?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
  /** Hides the toast while a sheet is open. */
  isScreenOnly?: boolean;
  /** Called once unless `action` is pressed: on timeout, on replacement, or when the app goes to the background. */
  onExpire?(): void;
}

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const SetToastOffsetContext = createContext<(offset: number) => void>(() => {});
export const VisibleToastContext = createContext<{ toast: Toast; offset: number; pressAction(): void } | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [offset, setOffset] = useState(0);
  // Two calls within one render must still end each toast exactly once.
  const pendingToastRef = useRef<Toast | null>(null);

  const swapToast = useCallback((nextToast: Toast | null) => {
    const previousToast = pendingToastRef.current;
    pendingToastRef.current = nextToast;
    setToast(nextToast);
    return previousToast;
  }, []);

  const showToast = useCallback<ShowToast>(
    (nextToast) => {
      AccessibilityInfo.announceForAccessibility(nextToast.message);
      swapToast({ ...nextToast })?.onExpire?.();
    },
    [swapToast],
  );

  useEffect(() => {
    if (!toast) return;
    function expireToast(): void {
      if (pendingToastRef.current === toast) swapToast(null)?.onExpire?.();
    }
    const timer = setTimeout(expireToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') expireToast();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [toast, swapToast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast && { toast, offset, pressAction: () => swapToast(null)?.action?.onPress() }}>
        <SetToastOffsetContext value={setOffset}>{children}</SetToastOffsetContext>
      </VisibleToastContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called inside KitProvider');
  return showToast;
}

/** Raises toasts by `offset` points, above a composer. Pass 0 while the caller's screen is not focused. */
export function useToastOffset(offset: number): void {
  const setOffset = useContext(SetToastOffsetContext);
  useEffect(() => {
    if (offset === 0) return;
    setOffset(offset);
    return () => setOffset(0);
  }, [offset, setOffset]);
}
