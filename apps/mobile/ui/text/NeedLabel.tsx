import HandHelping from 'lucide-react-native/icons/hand-helping';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';

import { AppText } from './AppText';

export type NeedKind = 'seek' | 'offer';

export function NeedLabel({ kind }: { kind: NeedKind }): ReactElement {
  const { t } = useTranslation();
  const tone = kind === 'seek' ? 'seek' : 'brand';
  return (
    <View style={styles.label}>
      <LineIcon icon={kind === 'seek' ? Search : HandHelping} size="tiny" tone={tone} />
      <AppText variant="captionStrong" tone={tone}>
        {t(`need.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
