import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { type AiSettings, aiSettingsSchema } from '@/lib/ai/aiSettings';
import { type ProviderTestResult, testProvider } from '@/lib/ai/testProvider';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';

import type { StoredKey } from './useOwnKey';

const EMPTY_SETTINGS: AiSettings = { baseUrl: '', model: '', key: '' };

interface OwnKeyFormState {
  control: Control<AiSettings>;
  isDirty: boolean;
  isTesting: boolean;
  /** Null unless the values on screen are the tested ones. */
  testResult: ProviderTestResult | null;
  focusField(name: keyof AiSettings): void;
  saveValues(): Promise<void>;
  testValues(): Promise<void>;
}

function areSettingsEqual(first: AiSettings, second: AiSettings): boolean {
  return first.baseUrl === second.baseUrl && first.model === second.model && first.key === second.key;
}

export function useOwnKeyForm(
  storedKey: StoredKey,
  onSave: (settings: AiSettings) => Promise<boolean>,
): OwnKeyFormState {
  const { control, formState, handleSubmit, reset, setFocus } = useForm<AiSettings>({
    defaultValues: typeof storedKey === 'object' ? storedKey : EMPTY_SETTINGS,
    resolver: yupResolver(aiSettingsSchema),
  });
  const values = aiSettingsSchema.cast(useWatch({ control }), { assert: false });
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<{ settings: AiSettings; result: ProviderTestResult } | null>(null);
  useLeaveGuard(formState.isDirty);

  async function saveSettings(settings: AiSettings): Promise<void> {
    if (!(await onSave(settings))) return;
    reset(settings);
    Keyboard.dismiss();
    playSuccessHaptic();
  }

  async function testSettings(settings: AiSettings): Promise<void> {
    Keyboard.dismiss();
    setLastTest(null);
    setIsTesting(true);
    setLastTest({ settings, result: await testProvider(settings) });
    setIsTesting(false);
  }

  return {
    control,
    isDirty: formState.isDirty,
    isTesting,
    testResult: lastTest && areSettingsEqual(lastTest.settings, values) ? lastTest.result : null,
    focusField: setFocus,
    saveValues: handleSubmit(saveSettings),
    testValues: handleSubmit(testSettings),
  };
}
