import QrCode from 'lucide-react-native/icons/qr-code';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OwnCard } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import { spacing } from '@/lib/theme/metrics';
import { SegmentPicker } from '@/ui/controls/SegmentPicker';
import { Banner } from '@/ui/feedback/Banner';
import { MessageView } from '@/ui/feedback/MessageView';
import { ViewerModal } from '@/ui/overlays/ViewerModal';
import { AppText } from '@/ui/text/AppText';

import { useCardLink } from '../hooks/useCardLink';
import { buildOfflineVCard } from '../model/offlineVCard';
import { selectPendingVisitors } from '../model/visitors';
import { QrTile } from './QrTile';

const QR_MODES = ['link', 'offline'] as const;
type QrMode = (typeof QR_MODES)[number];

interface QrViewerProps {
  card: OwnCard;
  isOpen: boolean;
  onRequestClose(): void;
}

/** Names the latest visitor who arrived after this component mounted. */
function ArrivalBanner({ onShow }: { onShow(): void }): ReactElement | null {
  const { t } = useTranslation('card');
  const [newestVisitor] = useAppSelector(selectPendingVisitors);
  const [initialVisitorId] = useState(newestVisitor?.id);
  if (!newestVisitor || newestVisitor.id === initialVisitorId) return null;

  const message = t('qr.visitorArrived', { name: newestVisitor.name });
  return (
    <Banner variant="success" icon={UserCheck} message={message} action={{ label: t('qr.show'), onPress: onShow }} />
  );
}

function LargeCode({ card, mode }: { card: OwnCard; mode: QrMode }): ReactElement {
  const { t } = useTranslation('card');
  const { width, height } = useWindowDimensions();
  const { url } = useCardLink(card);
  // A vCard holds the time of its creation, so building it again would redraw the code during a scan.
  const value = useMemo(() => (mode === 'link' ? url : buildOfflineVCard(card)), [mode, url, card]);

  if (value === null)
    return <MessageView icon={QrCode} title={t('qr.tooLongTitle')} message={t('qr.tooLongMessage')} />;

  return (
    <View style={styles.code}>
      <AppText variant="name" align="center" numberOfLines={2}>
        {card.name}
      </AppText>
      <View accessible role="img" aria-label={t(`qr.${mode}.image`)}>
        <QrTile value={value} size={Math.min(width - 2 * spacing.page, height / 2)} />
      </View>
      <AppText variant="secondary" tone="mutedForeground" align="center" style={styles.explanation}>
        {t(`qr.${mode}.explanation`)}
      </AppText>
    </View>
  );
}

export function QrViewer({ card, isOpen, onRequestClose }: QrViewerProps): ReactElement {
  const { t } = useTranslation('card');
  const isOnline = useAppSelector(selectIsOnline);
  const [chosenMode, setChosenMode] = useState<QrMode>();
  const mode = chosenMode ?? (isOnline ? 'link' : 'offline');
  const options = QR_MODES.map((value) => ({ value, label: t(`qr.${value}.label`) }));

  return (
    <ViewerModal
      isOpen={isOpen}
      onRequestClose={onRequestClose}
      title={t('qr.title')}
      footer={
        <>
          <ArrivalBanner onShow={onRequestClose} />
          <SegmentPicker<QrMode> label={t('qr.mode')} options={options} value={mode} onChange={setChosenMode} />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <LargeCode card={card} mode={mode} />
      </ScrollView>
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.page },
  code: { alignItems: 'center', gap: spacing.xl },
  explanation: { paddingHorizontal: spacing.lg },
});
