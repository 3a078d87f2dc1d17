import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { GroupCell } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { SwitchRow } from '@/ui/lists/SwitchRow';
import { AppText } from '@/ui/text/AppText';

import { useOwnKey } from '../hooks/useOwnKey';
import { OwnKeyForm } from './OwnKeyForm';

export function OwnKeySection(): ReactElement {
  const { t } = useTranslation('ownKey');
  const { storedKey, isEnabled, isSwitching, setEnabled, saveKey } = useOwnKey();
  const hasForm = isEnabled && storedKey !== null;

  return (
    <View style={styles.section}>
      <SectionHeading title={t('title')} />
      <View>
        <GroupCell isFirst isLast={!hasForm}>
          <SwitchRow
            icon={KeyRound}
            title={t('switch')}
            subtitle={t(isEnabled ? 'destination.ownProvider' : 'destination.defaultProvider')}
            value={isEnabled}
            isDisabled={isSwitching || storedKey === null}
            onChange={setEnabled}
          />
        </GroupCell>
        {hasForm && <OwnKeyForm storedKey={storedKey} onSave={saveKey} />}
        <AppText variant="caption" tone="mutedForeground" style={styles.footnote}>
          {t('footnote')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
