import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services';
import { checkOwnership } from '@/stores/unlock-actions';
import { reportError } from '@/utils/report-error';

/** Checks the unlock silently: at launch, on return, and when the store reports a change. */
export function useOwnershipWatch(): void {
  const { store, billing } = useServices();

  useEffect(() => {
    const check = (): void => void checkOwnership(store, billing).catch(reportError);
    check();
    const stopListening = billing.subscribe(check);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') check();
    });
    return () => {
      stopListening();
      appState.remove();
    };
  }, [store, billing]);
}
