import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Contact, Need } from '@/lib/api/types';
import type { TextRange } from '@/lib/search/highlights';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { sizes, spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { Avatar } from '@/ui/graphics/Avatar';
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

export function IntroPerson({ contact, need, ranges, hasConnector }: IntroPersonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget role="link" onPress={() => router.push(`/contact/${contact.id}`)} style={styles.person}>
      <View style={styles.rail}>
        <Avatar id={contact.id} name={contact.name} />
        {hasConnector && <View style={styles.connector} />}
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

const useStyles = createThemedStyles((colors) => ({
  person: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: {
    flexGrow: 1,
    marginVertical: spacing.xs,
    // iOS draws a dotted border only when all four sides have one.
    borderWidth: sizes.border.thin,
    borderStyle: 'dotted',
    borderColor: colors.controlOutline,
  },
  text: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
}));
