import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPosition } from '@/features/contacts/model/contactFields';
import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import type { OwnCard } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { useAppSelector, useServices } from '@/lib/store/hooks';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { PressTarget } from '@/ui/controls/PressTarget';
import { useToast } from '@/ui/feedback/ToastProvider';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { AppText } from '@/ui/text/AppText';

import { useCardLink } from '../hooks/useCardLink';
import { CardFace } from './CardFace';
import { QrTile } from './QrTile';
import { QrViewer } from './QrViewer';

const QR_TILE_SIZE = 216;

/** The own card with every way to hand it over. */
export function ShareableCard({ card }: { card: OwnCard }): ReactElement {
  const { t } = useTranslation('card');
  const { shareSheet, systemLinks } = useDevice();
  const { api } = useServices();
  const showToast = useToast();
  const link = useCardLink(card);
  const hasWalletPass = useAppSelector((state) => state.session.features?.hasWalletPass);
  const sharing = useRequestWithToast();
  const walletPass = useRequestWithToast();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  async function copyLink(): Promise<void> {
    await shareSheet.copyText(link.url);
    showToast({ message: t('link.copied') });
  }

  async function openWalletPass(): Promise<void> {
    const { url } = await api.createWalletPassLink();
    await systemLinks.openUrl(url);
  }

  return (
    <>
      <CardFace name={card.name} position={formatPosition(card)}>
        <PressTarget aria-label={t('qr.enlarge')} onPress={() => setIsViewerOpen(true)} style={styles.code}>
          <QrTile value={link.url} size={QR_TILE_SIZE} />
        </PressTarget>
        <PressTarget aria-label={t('link.copy')} onPress={() => sharing.runRequest(copyLink)} style={styles.link}>
          <AppText variant="secondary" tone="ownCardForeground" align="center" style={styles.linkLabel}>
            {link.label}
          </AppText>
          <LineIcon icon={Copy} size="small" tone="ownCardForeground" />
        </PressTarget>
      </CardFace>
      <ButtonRow>
        <PillButton
          isWide
          icon={Share}
          label={t('link.share')}
          onPress={() => sharing.runRequest(() => shareSheet.shareText(link.url))}
        />
        {hasWalletPass && (
          <PillButton
            isWide
            variant="inverse"
            icon={Wallet}
            label={t('addToWallet')}
            isLoading={walletPass.isPending}
            onPress={() => walletPass.runRequest(openWalletPass)}
          />
        )}
      </ButtonRow>
      <QrViewer card={card} isOpen={isViewerOpen} onRequestClose={() => setIsViewerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', marginTop: spacing.xl },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  linkLabel: { flexShrink: 1 },
});
