import Box from 'lucide-react-native/icons/box';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AiSettings } from '@/lib/ai/aiSettings';
import type { ProviderTestResult } from '@/lib/ai/testProvider';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { RoundButton } from '@/ui/controls/RoundButton';
import { GroupCell } from '@/ui/lists/RowGroup';

import type { StoredKey } from '../hooks/useOwnKey';
import { useOwnKeyForm } from '../hooks/useOwnKeyForm';
import { OwnKeyField } from './OwnKeyField';
import { StatusLine } from './StatusLine';

/** The other results concern no single field. */
const FIELD_BY_TEST_RESULT: Partial<Record<ProviderTestResult, keyof AiSettings>> = {
  wrongAddress: 'baseUrl',
  unreachable: 'baseUrl',
  wrongModel: 'model',
  wrongKey: 'key',
};

interface OwnKeyFormProps {
  storedKey: StoredKey;
  onSave(settings: AiSettings): Promise<boolean>;
}

/** The lower rows of the group that `OwnKeySection` starts. */
export function OwnKeyForm({ storedKey, onSave }: OwnKeyFormProps): ReactElement {
  const { t } = useTranslation(['ownKey', 'common']);
  const form = useOwnKeyForm(storedKey, onSave);
  const { control, testResult } = form;
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const failedField = testResult && FIELD_BY_TEST_RESULT[testResult];
  const isSaved = typeof storedKey === 'object' && !form.isDirty;
  const unsavedStatus = typeof storedKey === 'object' ? 'edited' : storedKey;

  function getTestError(name: keyof AiSettings): string | undefined {
    return testResult && failedField === name ? t(`testResult.${testResult}`) : undefined;
  }

  return (
    <>
      <GroupCell isFirst={false} isLast={false}>
        <OwnKeyField
          control={control}
          name="baseUrl"
          icon={Link}
          testError={getTestError('baseUrl')}
          inputMode="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('model')}
        />
      </GroupCell>
      <GroupCell isFirst={false} isLast={false}>
        <OwnKeyField
          control={control}
          name="model"
          icon={Box}
          testError={getTestError('model')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('key')}
        />
      </GroupCell>
      <GroupCell isFirst={false} isLast={false}>
        <OwnKeyField
          control={control}
          name="key"
          icon={Lock}
          testError={getTestError('key')}
          secureTextEntry={!isKeyVisible}
          returnKeyType="done"
          onSubmitEditing={() => form.saveValues()}
          trailingControl={
            <RoundButton
              variant="plain"
              icon={isKeyVisible ? EyeOff : Eye}
              label={t(isKeyVisible ? 'hideKey' : 'showKey')}
              onPress={() => setIsKeyVisible(!isKeyVisible)}
            />
          }
        />
      </GroupCell>
      <GroupCell isFirst={false} isLast>
        <View style={styles.footer}>
          <StatusLine
            variant={isSaved ? 'success' : 'warning'}
            message={t(`status.${isSaved ? 'saved' : unsavedStatus}`)}
          />
          <View style={styles.actions}>
            {!isSaved && <PillButton size="small" label={t('common:save')} onPress={form.saveValues} />}
            <PillButton
              variant="tinted"
              size="small"
              label={t('test')}
              isLoading={form.isTesting}
              onPress={form.testValues}
            />
            {testResult && !failedField && (
              <StatusLine variant={testResult === 'ok' ? 'success' : 'error'} message={t(`testResult.${testResult}`)} />
            )}
          </View>
        </View>
      </GroupCell>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
