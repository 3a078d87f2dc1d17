import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AssistantMessage } from '@/lib/api/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { Answer } from './Answer';

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

export const MessageItem = memo(function MessageItem({ message }: { message: AssistantMessage }): ReactElement {
  const styles = useStyles();
  if (message.role === 'user') return <UserBubble text={message.text} />;
  if (message.results) return <Answer messageId={message.id} results={message.results} />;
  return (
    <View style={styles.confirmation}>
      <LineIcon icon={CircleCheck} tone="brand" />
      <AppText style={styles.confirmationText}>{message.text}</AppText>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.highlight,
    backgroundColor: colors.brandBackground,
  },
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  confirmationText: { flex: 1 },
}));
