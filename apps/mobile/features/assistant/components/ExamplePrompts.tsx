import HandHelping from 'lucide-react-native/icons/hand-helping';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { MessageView } from '@/ui/feedback/MessageView';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';

const QUESTIONS = [
  { name: 'offer', icon: HandHelping },
  { name: 'seek', icon: Search },
  { name: 'city', icon: MapPin },
] as const;

interface ExamplePromptsProps {
  isDisabled: boolean;
  onAsk(question: string): void;
  /** The user completes `prefix` in the composer. */
  onStartNote(prefix: string): void;
}

export function ExamplePrompts({ isDisabled, onAsk, onStartNote }: ExamplePromptsProps): ReactElement {
  const { t } = useTranslation('assistant');
  const notePrefix = t('example.notePrefix');
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <MessageView icon={Sparkles} title={t('empty.title')} message={t('empty.message')} />
      <RowGroup>
        {QUESTIONS.map(({ name, icon }) => {
          const question = t(`example.${name}`);
          return (
            <Row key={name} icon={icon} title={question} isDisabled={isDisabled} onPress={() => onAsk(question)} />
          );
        })}
        <Row
          icon={PenLine}
          title={`${notePrefix} …`}
          isDisabled={isDisabled}
          onPress={() => onStartNote(`${notePrefix} `)}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
