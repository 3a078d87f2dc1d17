import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { LIMITS } from '@/lib/limits';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { SegmentPicker } from '@/ui/controls/SegmentPicker';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Card } from '@/ui/layout/Card';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { AppText } from '@/ui/text/AppText';

import { useIntroComposer } from '../hooks/useIntroComposer';
import { DRAFT_MODES, getShortNames } from '../model/introDraft';
import type { Intro } from '../model/intros';

const DRAFT_LINE_COUNT = { min: 8, max: 12 };

/** Opens when it mounts. Keep it mounted until `onClosed`. */
export function IntroComposer({ intro, onClosed }: { intro: Intro; onClosed(): void }): ReactElement {
  const { t } = useTranslation(['intros', 'common']);
  const styles = useStyles();
  const { draft, isOpen, isSharing, copyDraft, shareDraft, requestClose } = useIntroComposer(intro);
  const names = getShortNames(intro);
  const textLength = draft.text.trim().length;
  const isInvalid = textLength === 0 || textLength > LIMITS.textLength;

  const footer = (
    <ButtonRow>
      <PillButton
        variant="secondary"
        size="large"
        icon={Copy}
        label={t('common:copy')}
        isDisabled={isInvalid}
        onPress={copyDraft}
      />
      <PillButton
        isWide
        size="large"
        icon={Share}
        label={t('composer.share')}
        isDisabled={isInvalid}
        isLoading={isSharing}
        onPress={shareDraft}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet isOpen={isOpen} onRequestClose={requestClose} onClosed={onClosed} footer={footer}>
      <View style={styles.heading}>
        <View style={styles.avatars}>
          {[intro.seeker, intro.offerer].map(({ id, name }) => (
            <View key={id} style={styles.avatarRing}>
              <PersonAvatar id={id} name={name} size="large" />
            </View>
          ))}
        </View>
        <AppText role="heading" variant="title" align="center" numberOfLines={3}>
          {t('composer.title', names)}
        </AppText>
      </View>
      <SegmentPicker
        label={t('composer.recipients')}
        options={DRAFT_MODES.map((mode) => ({ value: mode, label: t(`composer.mode.${mode}`, names) }))}
        value={draft.mode}
        onChange={draft.setMode}
      />
      <Card style={styles.draft}>
        {/* The key ends a dictation with its mode, so that it cannot write into another draft. */}
        <SentenceInput
          key={draft.mode}
          label={t('composer.message')}
          value={draft.text}
          onChangeText={draft.setText}
          minLineCount={DRAFT_LINE_COUNT.min}
          maxLineCount={DRAFT_LINE_COUNT.max}
        />
      </Card>
      <AppText variant="caption" tone="mutedForeground" align="center">
        {t('composer.hint')}
      </AppText>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.xs },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  avatarRing: {
    marginHorizontal: -spacing.xs - spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  draft: { padding: 0 },
}));
