import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and the screen is focused, Android's back button calls it instead of navigating. */
export function useAndroidBack(onBack: (() => void) | null | undefined): void {
  const navigation = use(NavigationContext);
  const enabled = Platform.OS === 'android' && !!onBack;

  const handleBackPress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!enabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [enabled]);
}
