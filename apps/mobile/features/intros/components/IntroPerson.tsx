import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Contact, Need } from '@/lib/api/types';
import type { TextRange } from '@/lib/search/highlights';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { PressTarget } from '@/ui/controls/PressTarget';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { AppText } from '@/ui/text/AppText';
import { NeedLabel } from '@/ui/text/NeedLabel';
import { QuotedText } from '@/ui/text/QuotedText';

const MAX_SENTENCE_LINE_COUNT = 6;

interface IntroPersonProps {
  contact: Contact;
  need: Need;
  ranges: TextRange[];
  /** Draws a line down to the next person. */
  hasConnector?: boolean;
}

/** Drawn as SVG, because iOS cannot dot a single border. */
function Connector(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.connector}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y2="100%"
          stroke={colors.controlOutline}
          strokeWidth={sizes.border.thick}
          strokeDasharray={[sizes.border.thick, sizes.border.thick]}
        />
      </Svg>
    </View>
  );
}

export function IntroPerson({ contact, need, ranges, hasConnector }: IntroPersonProps): ReactElement {
  return (
    <PressTarget role="link" onPress={() => router.push(`/contact/${contact.id}`)} style={styles.person}>
      <View style={styles.rail}>
        <PersonAvatar id={contact.id} name={contact.name} />
        {hasConnector && <Connector />}
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {contact.name}
          </AppText>
          <NeedLabel kind={need.kind} />
        </View>
        <QuotedText
          text={need.sentence}
          highlights={ranges.map((range) => ({ ...range, kind: need.kind }))}
          numberOfLines={MAX_SENTENCE_LINE_COUNT}
        />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flexGrow: 1, width: sizes.border.thick, marginVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
