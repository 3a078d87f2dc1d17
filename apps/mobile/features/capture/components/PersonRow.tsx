import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { typography } from '@/lib/theme/typography';
import { PillButton } from '@/ui/controls/PillButton';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { BareInput } from '@/ui/inputs/BareInput';
import { FieldError } from '@/ui/inputs/FieldError';
import { AppText } from '@/ui/text/AppText';

import { type CaptureValues, NEW_CONTACT } from '../model/captureForm';
import { isFullerName } from '../model/contactEdits';
import type { PersonMatch } from '../model/personMatch';
import { WRAPPING_LINE_PROPS } from './wrappingLine';

interface PersonRowProps {
  match: PersonMatch;
  onChange?(): void;
}

export function PersonRow({ match: { contact, candidates, isAmbiguous }, onChange }: PersonRowProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { setValue } = useFormContext<CaptureValues>();
  const { field, fieldState } = useController<CaptureValues, 'name'>({ name: 'name' });
  const { ref, value, onBlur } = field;
  const name = value?.trim() ?? '';
  const isNameMissing = !contact && name === '' && !fieldState.error;

  function changeName(text: string): void {
    setValue('contactChoice', null);
    field.onChange(text);
  }

  function describeMatch(): string {
    if (isAmbiguous) return t('person.ambiguous', { count: candidates.length });
    if (!contact) return isNameMissing ? t('person.missing') : t('person.new');
    if (isFullerName(contact, name)) return t('valueChange', { oldValue: contact.name, newValue: name });
    return contact.name === name ? t('person.existing') : t('person.addsTo', { name: contact.name });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PersonAvatar id={contact?.id ?? NEW_CONTACT} name={contact?.name ?? name} />
        <View style={styles.text}>
          <BareInput
            {...WRAPPING_LINE_PROPS}
            ref={ref}
            aria-label={t('field.name')}
            placeholder={t('field.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            value={value ?? ''}
            onChangeText={changeName}
            onBlur={onBlur}
            style={styles.input}
          />
          <AppText
            variant="secondary"
            tone={isAmbiguous || isNameMissing ? 'seek' : 'mutedForeground'}
            style={styles.status}
          >
            {describeMatch()}
          </AppText>
        </View>
        {onChange && <PillButton variant="link" size="small" label={t('common:change')} onPress={onChange} />}
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // The input extends under the status, so that its touch target is large enough.
  input: {
    minHeight: sizes.touchTarget,
    marginBottom: -typography.secondary.lineHeight,
    paddingBottom: typography.secondary.lineHeight,
    fontFamily: typography.bodyStrong.fontFamily,
  },
  status: { pointerEvents: 'none' },
});
