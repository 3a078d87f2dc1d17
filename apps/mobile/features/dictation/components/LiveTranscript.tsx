import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/ui/text/AppText';

interface LiveTranscriptProps {
  text: string;
  finalLength: number;
  style: StyleProp<ViewStyle>;
}

/** Replaces the input during dictation, with the words that may still change in grey. */
export function LiveTranscript({ text, finalLength, style }: LiveTranscriptProps): ReactElement {
  const { t } = useTranslation('dictation');
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scrollRef} style={style} onContentSizeChange={() => scrollRef.current?.scrollToEnd()}>
      <AppText>
        {text.slice(0, finalLength)}
        <AppText tone="mutedForeground">{text ? text.slice(finalLength) : t('listening')}</AppText>
      </AppText>
    </ScrollView>
  );
}
