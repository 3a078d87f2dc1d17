import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';

import { AppFrame } from '../components/AppFrame';

interface FailureScreenProps {
  cause: 'crash' | 'storageError';
  onRetry(): void;
}

function FailureMessage({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <ScrollScreen>
      <MessageView isError icon={TriangleAlert} title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
        <PillButton label={t('common:retry')} onPress={onRetry} />
      </MessageView>
    </ScrollScreen>
  );
}

/** Shown in place of the whole app, so it brings its own frame. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <AppFrame>
      <FailureMessage {...props} />
    </AppFrame>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen cause="crash" onRetry={retry} />;
}
