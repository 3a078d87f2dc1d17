import type { LucideIcon } from 'lucide-react-native';

import { CheckCircle } from '@/ui/controls/CheckCircle';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';

import { usePrompt } from './PromptProvider';

interface OptionPicker<Value> {
  title: string;
  options: { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  selectedValue: NoInfer<Value> | null;
}

/** The returned function resolves to the chosen option's `value`, or to null. */
export function useOptionPicker(): <Value extends string>(picker: OptionPicker<Value>) => Promise<Value | null> {
  const showPrompt = usePrompt();
  return <Value extends string>({ title, options, selectedValue }: OptionPicker<Value>) =>
    showPrompt<Value>({
      title,
      renderContent: (submitAnswer) => (
        <RowGroup>
          {options.map(({ value, label, description, icon }) => (
            <Row
              key={value}
              role="radio"
              isChecked={value === selectedValue}
              title={label}
              subtitle={description}
              icon={icon}
              trailing={<CheckCircle isChecked={value === selectedValue} />}
              onPress={() => submitAnswer(value)}
            />
          ))}
        </RowGroup>
      ),
    });
}
