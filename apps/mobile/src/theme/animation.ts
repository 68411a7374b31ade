import { useState } from 'react';
import { Animated, Platform } from 'react-native';

/** Spread into an animation's settings. A browser has no native driver. */
export const driver = { useNativeDriver: Platform.OS !== 'web' };

export function useAnimatedNumber(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}
