import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/lib/store/hooks';
import { spacing } from '@/lib/theme/metrics';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useDoubleTapGuard } from '@/ui/hooks/useDoubleTapGuard';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { type Intro, pickBestIntros, selectIntros, splitIntros } from '../model/intros';
import { IntroCard } from './IntroCard';
import { IntroComposer } from './IntroComposer';

const VISIBLE_INTRO_COUNT = 3;

/** Renders nothing while there are no suggestions. */
export const HomeIntros = memo(function HomeIntros(): ReactElement {
  const { t } = useTranslation('intros');
  const now = useCurrentTime();
  const intros = useAppSelector(selectIntros);
  const { current, postponed } = useMemo(() => splitIntros(intros, now), [intros, now]);
  const bestIntros = useMemo(() => pickBestIntros(current, VISIBLE_INTRO_COUNT), [current]);
  const guardTap = useDoubleTapGuard();
  const [composedIntro, setComposedIntro] = useState<Intro | null>(null);

  return (
    <>
      {intros.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={t('title')} count={current.length > 0 ? current.length : undefined} />
          {bestIntros.map((intro) => (
            <IntroCard
              key={intro.suggestion.id}
              intro={intro}
              now={now}
              guardTap={guardTap}
              onIntroduce={setComposedIntro}
            />
          ))}
          {intros.length > bestIntros.length && (
            <RowGroup>
              <Row
                hasChevron
                title={t('showAll')}
                value={postponed.length > 0 ? t('postponedCount', { count: postponed.length }) : undefined}
                onPress={() => router.push('/intros')}
              />
            </RowGroup>
          )}
        </View>
      )}
      {composedIntro && <IntroComposer intro={composedIntro} onClosed={() => setComposedIntro(null)} />}
    </>
  );
});

const styles = StyleSheet.create({ section: { gap: spacing.md } });
