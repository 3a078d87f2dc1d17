import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState, Services } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The API client and the search index, for hooks that call them directly. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
