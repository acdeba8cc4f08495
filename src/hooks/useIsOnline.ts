import { selectIsOnline } from '../state/connectionSlice';
import { useAppSelector } from '../state/store';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
