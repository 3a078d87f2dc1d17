import { useRouter } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { settingsChanged } from '@/lib/store/slices/settings';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { useOptionPicker } from '@/ui/overlays/useOptionPicker';

import { DictationRows } from './DictationRows';

const LANGUAGES = ['system', 'en', 'de'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const pickOption = useOptionPicker();
  const { language, appearance } = useAppSelector((state) => state.settings);

  async function pickLanguage(): Promise<void> {
    const options = LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }));
    const choice = await pickOption({ title: t('language.title'), options, selectedValue: language });
    if (choice) dispatch(settingsChanged({ language: choice }));
  }

  async function pickAppearance(): Promise<void> {
    const options = APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }));
    const choice = await pickOption({ title: t('appearance.title'), options, selectedValue: appearance });
    if (choice) dispatch(settingsChanged({ appearance: choice }));
  }

  return (
    <>
      <SectionHeading title={t('appSection')} />
      <RowGroup>
        <Row
          hasChevron
          icon={Languages}
          title={t('language.title')}
          value={t(`language.${language}`)}
          onPress={pickLanguage}
        />
        <Row
          hasChevron
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={pickAppearance}
        />
        <DictationRows />
        <Row hasChevron icon={MessageSquareHeart} title={t('feedback')} onPress={() => router.navigate('/feedback')} />
      </RowGroup>
    </>
  );
}
