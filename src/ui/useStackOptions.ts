import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Options of every stack. Screens draw their own header, and transitions follow "reduce motion". */
export function useStackOptions(): NativeStackNavigationOptions {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isEnabled) => isEnabled && setIsMotionReduced(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return { headerShown: false, animation: isMotionReduced ? 'none' : 'default' };
}
