import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { spacing } from '@/lib/theme/metrics';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';
import { useDoubleTapGuard } from '@/ui/hooks/useDoubleTapGuard';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { IntroCard } from '../components/IntroCard';
import { IntroComposer } from '../components/IntroComposer';
import { compareIntros, type Intro, selectIntros, splitIntros } from '../model/intros';

type ListItem = Intro | { section: 'current' | 'postponed'; count: number };

function listItems(sortedIntros: Intro[], now: Date): ListItem[] {
  const introsBySection = splitIntros(sortedIntros, now);
  return (['current', 'postponed'] as const).flatMap((section) => {
    const intros = introsBySection[section];
    return intros.length > 0 ? [{ section, count: intros.length }, ...intros] : [];
  });
}

export function IntrosScreen(): ReactElement {
  const { t } = useTranslation('intros');
  const { paddingBottom } = useBottomPadding();
  const now = useCurrentTime();
  const isLoaded = useAppSelector(selectIsFirstSyncComplete);
  const intros = useAppSelector(selectIntros);
  const sortedIntros = useMemo(() => [...intros].sort(compareIntros), [intros]);
  const items = useMemo(() => listItems(sortedIntros, now), [sortedIntros, now]);
  const guardTap = useDoubleTapGuard();
  const [composedIntro, setComposedIntro] = useState<Intro | null>(null);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return 'section' in item ? (
      <SectionHeading isListItem title={t(`section.${item.section}`)} count={item.count} style={styles.heading} />
    ) : (
      <View style={styles.card}>
        <IntroCard intro={item} now={now} guardTap={guardTap} onIntroduce={setComposedIntro} />
      </View>
    );
  }

  const emptyState = isLoaded ? (
    <MessageView title={t('empty.title')} message={t('empty.message')} />
  ) : (
    <Spinner isCentered />
  );

  return (
    <PlainScreen header={<StackHeader title={t('title')} />}>
      {items.length === 0 ? (
        emptyState
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => ('section' in item ? item.section : item.suggestion.id)}
          getItemType={(item) => ('section' in item ? 'heading' : 'intro')}
          // The list would otherwise follow a postponed card down to its section.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom }}
        />
      )}
      {composedIntro && <IntroComposer intro={composedIntro} onClosed={() => setComposedIntro(null)} />}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm }, card: { paddingBottom: spacing.md } });
