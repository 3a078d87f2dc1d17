import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { OwnCardFields } from '@/lib/api/types';

import { cardFormSchema, convertToFormValues } from '../model/cardForm';

/** `initialFields` is read once, when the form opens. */
export function useCardForm(initialFields: Partial<OwnCardFields>): UseFormReturn<OwnCardFields> {
  return useForm({ resolver: yupResolver(cardFormSchema), defaultValues: convertToFormValues(initialFields) });
}
