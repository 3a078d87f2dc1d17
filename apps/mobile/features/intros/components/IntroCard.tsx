import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import { formatDay } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { findMatchHighlights } from '@/lib/search/highlights';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Card } from '@/ui/layout/Card';
import { AppText } from '@/ui/text/AppText';

import type { Intro } from '../model/intros';
import { buildDecision, buildPostponement, getReturnDate, POSTPONEMENT_DAY_COUNT } from '../model/suggestions';
import { IntroPerson } from './IntroPerson';

interface IntroCardProps {
  intro: Intro;
  now: Date;
  /** The list's `useDoubleTapGuard`. */
  guardTap(action: () => void): void;
  onIntroduce(intro: Intro): void;
}

export function IntroCard({ intro, now, guardTap, onIntroduce }: IntroCardProps): ReactElement {
  const { t } = useTranslation('intros');
  const locale = useLocale();
  const applyUndoableChange = useUndoableChange();
  const { suggestion, seek, offer, seeker, offerer } = intro;
  const highlights = useMemo(() => findMatchHighlights(seek, offer), [seek, offer]);
  const returnDate = getReturnDate(suggestion, now);

  function postponeIntro(): void {
    const message = t('postponed', { dayCount: POSTPONEMENT_DAY_COUNT });
    applyUndoableChange([buildPostponement(suggestion.id, now)], message);
  }

  function dismissIntro(): void {
    applyUndoableChange([buildDecision(suggestion.id, 'dismissed')], t('dismissed'));
  }

  return (
    <Card>
      <IntroPerson hasConnector contact={seeker} need={seek} ranges={highlights.seek} />
      <IntroPerson contact={offerer} need={offer} ranges={highlights.offer} />
      <ButtonRow>
        <PillButton
          isWide
          variant={returnDate ? 'tinted' : 'primary'}
          label={t('introduce')}
          onPress={() => onIntroduce(intro)}
        />
        {!returnDate && <PillButton variant="secondary" label={t('later')} onPress={() => guardTap(postponeIntro)} />}
        <PillButton variant="plain" label={t('dismiss')} onPress={() => guardTap(dismissIntro)} />
      </ButtonRow>
      {returnDate && (
        <AppText variant="caption" tone="mutedForeground" style={styles.returnDate}>
          {t('returnDate', { day: formatDay(returnDate, now, locale) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ returnDate: { paddingTop: spacing.md } });
