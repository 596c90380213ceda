import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useToastStore } from './toast-context';

/** Shows toasts `bottomOffset` points above the safe area while the calling screen has focus. */
export function useToastOffset(bottomOffset: number): void {
  const store = useToastStore();
  useFocusEffect(
    useCallback(() => {
      store.setState({ bottomOffset });
      return () => store.setState({ bottomOffset: null });
    }, [store, bottomOffset])
  );
}
