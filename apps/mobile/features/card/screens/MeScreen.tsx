import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectOwnCard } from '@/lib/store/selectors';
import { runSync } from '@/lib/sync/runSync';
import { spacing } from '@/lib/theme/metrics';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { RoundButton } from '@/ui/controls/RoundButton';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { TabHeader } from '@/ui/layout/TabHeader';
import { useRefreshControl } from '@/ui/layout/useRefreshControl';
import { Row } from '@/ui/lists/Row';
import { GroupCell, RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { MissingCard } from '../components/MissingCard';
import { ShareableCard } from '../components/ShareableCard';
import { VisitorRow } from '../components/VisitorRow';
import { useVisitorActions } from '../hooks/useVisitorActions';
import { useVisitorPolling } from '../hooks/useVisitorPolling';
import { selectPendingVisitors } from '../model/visitors';

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['card', 'shell', 'settings']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const card = useAppSelector(selectOwnCard);
  const visitors = useAppSelector(selectPendingVisitors);
  const { acceptVisitor, ignoreVisitor } = useVisitorActions();
  const refreshControl = useRefreshControl(() => dispatch(runSync()));
  useVisitorPolling();

  const headerActions = (
    <>
      <RoundButton icon={Pencil} label={t('edit')} isDisabled={!card} onPress={() => router.navigate('/card/edit')} />
      <RoundButton icon={Settings} label={t('settings:title')} onPress={() => router.navigate('/settings')} />
    </>
  );

  const listHeader = (
    <>
      <View style={styles.cardSection}>
        <SyncBanner />
        {card ? <ShareableCard card={card} /> : <MissingCard />}
      </View>
      {card && <SectionHeading isListItem title={t('visitors.title')} count={visitors.length || undefined} />}
    </>
  );

  const emptyHint = card && (
    <RowGroup>
      <Row icon={UserPlus} title={t('visitors.emptyTitle')} subtitle={t('visitors.emptyMessage')} />
    </RowGroup>
  );

  return (
    <PlainScreen header={<TabHeader title={t('shell:tabs.me')} actions={headerActions} />}>
      <FlashList
        data={visitors}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === visitors.length - 1}>
            <VisitorRow
              visitor={item}
              now={now}
              onAccept={() => acceptVisitor(item)}
              onIgnore={() => ignoreVisitor(item)}
            />
          </GroupCell>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyHint}
        // A new visitor is inserted at the top, which would otherwise scroll the QR code away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.page, paddingBottom: spacing.xxl },
  cardSection: { gap: spacing.md },
});
