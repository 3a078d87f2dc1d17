import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextFieldName } from '@/features/contacts/model/contactForm';
import { spacing } from '@/lib/theme/metrics';
import { ChipGroup, ChoiceChip } from '@/ui/controls/ChoiceChip';
import { PillButton } from '@/ui/controls/PillButton';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { AppText } from '@/ui/text/AppText';

const FIELD_OPTIONS = [
  { value: 'name', icon: User },
  { value: 'role', icon: Briefcase },
  { value: 'company', icon: Building },
  { value: 'phones', icon: Phone },
  { value: 'emails', icon: Mail },
  { value: 'homeCity', icon: MapPin },
] as const;
/** More lines would push the fields off the screen. */
const COLLAPSED_LINE_COUNT = 4;

interface UnassignedLinesProps {
  lines: string[];
  fillField(fieldName: TextFieldName, text: string): void;
}

/** A used line stays, so that it can go into another field after a wrong choice. */
export function UnassignedLines({ lines, fillField }: UnassignedLinesProps): ReactElement {
  const { t } = useTranslation(['scan', 'contacts']);
  const showMenu = useActionMenu();
  const [usedLines, setUsedLines] = useState<string[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const lastUsedLine = usedLines.at(-1);

  useAnnouncement(lastUsedLine && t('form.lineUsed', { line: lastUsedLine }));

  async function assignLine(line: string): Promise<void> {
    const fieldName = await showMenu({
      title: t('form.assignLine', { line }),
      actions: FIELD_OPTIONS.map(({ value, icon }) => ({ value, icon, label: t(`contacts:field.${value}`) })),
    });
    if (!fieldName) return;
    fillField(fieldName, line);
    setUsedLines((currentLines) => [...currentLines, line]);
  }

  return (
    <View>
      <AppText variant="secondary" tone="mutedForeground" style={styles.hint}>
        {t('form.linesHint')}
      </AppText>
      <ChipGroup>
        {visibleLines.map((line) => (
          <ChoiceChip
            key={line}
            icon={usedLines.includes(line) ? Check : Plus}
            label={line}
            onPress={() => assignLine(line)}
          />
        ))}
        {visibleLines.length < lines.length && (
          <PillButton variant="link" size="small" label={t('form.showAllLines')} onPress={() => setIsExpanded(true)} />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs } });
