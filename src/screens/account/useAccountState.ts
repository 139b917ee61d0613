import { useStore } from 'zustand';
import { useAppModel } from '../../model/hooks';
import type { AccountState } from '../../sync/types';

export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAppModel().account.store, selector);
}
