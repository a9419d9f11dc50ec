import { useSelector } from 'react-redux';
import { selectIsOnline } from '../state/connectionSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
