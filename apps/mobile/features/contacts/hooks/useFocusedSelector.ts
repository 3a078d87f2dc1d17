import { useIsFocused } from 'expo-router';

import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/types';

/** Keeps its value while another screen is in front, so that a large import does not rebuild a covered list. */
export function useFocusedSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selectValue, (previous, next) => !isFocused || previous === next);
}
