import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSubmission } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { AppText } from '@/ui/text/AppText';

interface VisitorRowProps {
  visitor: CardSubmission;
  now: Date;
  onAccept(): void;
  onIgnore(): void;
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <LineIcon icon={icon} size="tiny" />
      <AppText variant="secondary" style={styles.column}>
        {text}
      </AppText>
    </View>
  );
}

export function VisitorRow({ visitor, now, onAccept, onIgnore }: VisitorRowProps): ReactElement {
  const { t } = useTranslation('card');
  const locale = useLocale();
  const { id, name, company, email, phone, createdAt } = visitor;
  const subtitle = [company, formatTimeAgo(new Date(createdAt), now, locale)].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <PersonAvatar id={id} name={name} />
      <View style={styles.column}>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary" tone="mutedForeground">
            {subtitle}
          </AppText>
          {email ? <DetailLine icon={Mail} text={email} /> : null}
          {phone ? <DetailLine icon={Phone} text={phone} /> : null}
        </View>
        <ButtonRow>
          <PillButton
            variant="tinted"
            size="small"
            label={t('visitors.accept')}
            aria-label={`${t('visitors.accept')}: ${name}`}
            onPress={onAccept}
          />
          <PillButton
            variant="plain"
            size="small"
            label={t('visitors.ignore')}
            aria-label={`${t('visitors.ignore')}: ${name}`}
            onPress={onIgnore}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  column: { flex: 1, minWidth: 0 },
  text: { paddingBottom: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxs },
});
