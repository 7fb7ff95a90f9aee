import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { reportError } from '@/utils/report-error';

export function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);

  useEffect(() => {
    // A browser cannot tell, and React Native Web always answers yes.
    if (Platform.OS === 'web') return;
    AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, reportError);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);

  return enabled;
}
