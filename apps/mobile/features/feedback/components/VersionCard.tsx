import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { sizes, spacing } from '@/lib/theme/metrics';
import { CheckCircle } from '@/ui/controls/CheckCircle';
import { PressTarget } from '@/ui/controls/PressTarget';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { Card } from '@/ui/layout/Card';
import { AppText } from '@/ui/text/AppText';

import type { FeedbackForm, FeedbackVersion } from '../hooks/useFeedbackForm';

/** The number of lines that the input shows before it scrolls. */
const MAX_LINE_COUNT = 8;

/** A radio button that holds its text as an input while it is selected. */
export function VersionCard({ version, form }: { version: FeedbackVersion; form: FeedbackForm }): ReactElement {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const label = t(`choice.${version}`);
  const text = form.texts[version];
  const isSelected = version === form.selectedVersion;
  const isSuggestion = version === 'suggestion';

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <PressTarget
        role="radio"
        aria-checked={isSelected}
        onPress={() => form.selectVersion(version)}
        style={styles.radio}
      >
        <View style={styles.labelRow}>
          {isSuggestion && <LineIcon icon={Sparkles} size="small" tone="brand" />}
          <AppText variant="secondaryStrong" tone={isSuggestion ? 'brand' : 'foreground'} style={styles.label}>
            {label}
          </AppText>
          <CheckCircle isChecked={isSelected} />
        </View>
        {!isSelected && (
          <AppText numberOfLines={MAX_LINE_COUNT} style={styles.text}>
            {text}
          </AppText>
        )}
      </PressTarget>
      {isSelected && (
        <View style={styles.input}>
          <SentenceInput
            label={label}
            minLineCount={2}
            maxLineCount={MAX_LINE_COUNT}
            value={text}
            onChangeText={(changedText) => form.changeText(version, changedText)}
            error={form.textError}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, borderWidth: sizes.border.thick, borderColor: colors.cardBackground },
  selectedCard: { borderColor: colors.brand },
  radio: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  text: { paddingVertical: spacing.xs },
  // Offsets the input's padding, so that the text stays in position when the card is selected.
  input: { marginTop: -spacing.xl, marginHorizontal: -spacing.xs },
}));
