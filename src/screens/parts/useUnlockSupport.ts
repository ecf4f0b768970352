import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '../../redux/hooks';
import { readUnlockSupport, type UnlockSupport } from '../../redux/lock';

/** Null until known. It is read again on return, since the owner may have left to set or remove a passcode. */
export function useUnlockSupport(): UnlockSupport | null {
  const dispatch = useAppDispatch();
  const [support, setSupport] = useState<UnlockSupport | null>(null);
  useEffect(() => {
    const read = (): void => void dispatch(readUnlockSupport()).then(setSupport, () => setSupport(null));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && read());
    read();
    return () => subscription.remove();
  }, [dispatch]);
  return support;
}
