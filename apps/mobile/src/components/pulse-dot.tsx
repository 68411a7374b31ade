import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { Tone } from '@urjapath/tokens';
import { useTheme } from '@/theme';
import { driver, useAnimatedNumber } from '@/theme/animation';

export function PulseDot({ tone, live = true }: { tone: Tone; live?: boolean }) {
  const { tones, motion, reducedMotion } = useTheme();
  const phase = useAnimatedNumber(0);
  const pulsing = live && !reducedMotion;
  useEffect(() => {
    if (!pulsing) return;
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: motion.pulseMs,
        isInteraction: false,
        ...driver,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [pulsing, phase, motion.pulseMs]);

  const dot = [styles.dot, { backgroundColor: tones[tone].ink }];
  const over = (from: number, to: number) =>
    phase.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  return (
    <View style={dot}>
      {pulsing && (
        <Animated.View
          style={[dot, { opacity: over(0.5, 0), transform: [{ scale: over(1, 2.6) }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: 4 } });
