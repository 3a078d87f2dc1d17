import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/ui/controls/PillButton';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';

import { usePrompt } from './PromptProvider';

interface ActionMenu<Value> {
  title?: string;
  actions: { value: Value; label: string; description?: string; icon?: LucideIcon; isDestructive?: boolean }[];
}

/** The returned function resolves to the chosen action's `value`, or to null. */
export function useActionMenu(): <Value extends string>(menu: ActionMenu<Value>) => Promise<Value | null> {
  const { t } = useTranslation();
  const showPrompt = usePrompt();
  return <Value extends string>({ title, actions }: ActionMenu<Value>) =>
    showPrompt<Value>({
      title,
      renderContent: (submitAnswer) => (
        <>
          <RowGroup>
            {actions.map(({ value, label, description, icon, isDestructive }) => (
              <Row
                key={value}
                title={label}
                subtitle={description}
                icon={icon}
                isDestructive={isDestructive}
                onPress={() => submitAnswer(value)}
              />
            ))}
          </RowGroup>
          <PillButton variant="secondary" size="large" label={t('cancel')} onPress={() => submitAnswer(null)} />
        </>
      ),
    });
}
