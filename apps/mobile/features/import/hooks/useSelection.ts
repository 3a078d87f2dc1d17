import { useCallback, useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  /** Stable across renders, so that memoized rows can take it. */
  setSelected(ids: string[], isSelected: boolean): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelected };
}
