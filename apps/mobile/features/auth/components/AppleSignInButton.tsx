import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useDevice } from '@/lib/device/DeviceContext';
import { useLocale } from '@/lib/i18n/locale';
import { useAppSelector, useServices } from '@/lib/store/hooks';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScale, typography } from '@/lib/theme/typography';
import { PressTarget } from '@/ui/controls/PressTarget';
import { AppText } from '@/ui/text/AppText';

import { useStartSession } from '../hooks/useStartSession';

const LOGO_PATH =
  'M12.15 6.9c-.95 0-2.41-1.08-3.96-1.04-2.04.03-3.91 1.18-4.96 3.01-2.12 3.68-.55 9.1 1.52 12.09 1.01 1.45 2.21 3.09 3.79 3.04 1.52-.07 2.09-.99 3.94-.99 1.83 0 2.35.99 3.96.95 1.64-.03 2.68-1.48 3.68-2.95 1.16-1.69 1.64-3.33 1.66-3.42-.04-.01-3.18-1.22-3.22-4.86-.03-3.04 2.48-4.49 2.6-4.56-1.43-2.09-3.62-2.32-4.39-2.38-2-.16-3.68 1.09-4.61 1.09zM15.53 3.83c.84-1.01 1.4-2.43 1.25-3.83-1.21.05-2.66.81-3.53 1.82-.78.9-1.45 2.34-1.27 3.71 1.34.1 2.72-.69 3.56-1.7z';

/** Renders nothing unless the server is configured for Sign in with Apple. */
export function AppleSignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { appleAuthorizer } = useDevice();
  const { api } = useServices();
  const features = useAppSelector((state) => state.session.features);
  const startSession = useStartSession();
  const { isPending, runRequest } = useRequestWithToast();

  if (!features?.appleClientId) return null;
  const options = { clientId: features.appleClientId, callbackUrl: `${features.publicUrl}/auth/apple/callback` };

  async function signIn(): Promise<void> {
    const credential = await appleAuthorizer.requestCredential(options);
    if (credential) await startSession(await api.signInWithApple({ ...credential, locale }));
  }

  return (
    <PressTarget
      aria-label={t('signIn.apple')}
      aria-busy={isPending}
      onPress={() => runRequest(signIn)}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.appleButtonForeground} />
      ) : (
        <Svg width={sizes.icon.medium} height={sizes.icon.medium} viewBox="0 0 24 24" style={styles.logo}>
          <Path d={LOGO_PATH} fill={colors.appleButtonForeground} />
        </Svg>
      )}
      <AppText
        variant="lead"
        tone="appleButtonForeground"
        maxFontSizeMultiplier={maxFontScale.chrome}
        style={styles.title}
      >
        {t('signIn.apple')}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.appleButtonBackground,
  },
  logo: { marginBottom: spacing.xs },
  title: { flexShrink: 1, fontFamily: typography.bodyStrong.fontFamily },
}));
