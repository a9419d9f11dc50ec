import { useSelector } from 'react-redux';
import { selectAccountState } from '../state/accountSlice';

/** The chain where the signed-in account is staff, or null. */
export function useChainId() {
  return useSelector((state) => selectAccountState(state).chainId);
}
