import {
  BottomTabBarHeightCallbackContext,
  BottomTabBarHeightContext,
} from '@react-navigation/bottom-tabs';
import { use, useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { driver, useAnimatedNumber } from '@/theme/animation';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

/** How far the raised disc stands above the capsule. */
const RISE = 18;

type Filled<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  /** The filled icon's name. Its outline shows while the tab is not current. */
  icon: Filled<IconName>;
  raised?: boolean;
}

interface Props<Key extends string> {
  tabs: readonly Tab<Key>[];
  current: string;
  onSelect: (key: Key) => void;
  /** Floats above the capsule on every tab. */
  accessory?: ReactNode;
}

/** The height that content must leave free at the bottom: the tab bar, or else the home bar. */
export function useTabBarClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

export function TabBar<Key extends string>({ tabs, current, onSelect, accessory }: Props<Key>) {
  const styles = useStyles();
  const { space, compact } = useTheme();
  const margin = compact ? space.sm : space.lg;
  const { bottom } = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.dock,
        { left: margin, right: margin, paddingBottom: Math.max(bottom, margin) },
      ]}
    >
      {accessory}
      <View role="tablist" style={styles.capsule}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.key}
            tab={tab}
            selected={tab.key === current}
            onPress={() => onSelect(tab.key)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  tab,
  selected,
  onPress,
}: {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const scale = useAnimatedNumber(1);
  const grown = tab.raised && selected && !reducedMotion;
  useEffect(() => {
    Animated.spring(scale, { toValue: grown ? 1.08 : 1, ...driver }).start();
  }, [scale, grown]);

  const ink = selected ? 'green' : 'quiet';
  const icon: IconName = selected ? tab.icon : `${tab.icon}-outline`;
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={tab.label}
      onPress={onPress}
      style={styles.tab}
    >
      {tab.raised ? (
        <Animated.View style={[styles.seat, styles.disc, { transform: [{ scale }] }]}>
          <Icon name={icon} size={26} color="onBrand" />
        </Animated.View>
      ) : (
        <View style={[styles.seat, selected && styles.currentSeat]}>
          <Icon name={icon} size={22} color={ink} />
        </View>
      )}
      <Text
        variant="note"
        bold={selected}
        center
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {tab.label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, shadows }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    minHeight: 76,
    marginTop: RISE,
    paddingHorizontal: space.xs,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  seat: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 32,
    borderRadius: radius.control,
  },
  currentSeat: { backgroundColor: tones.green.wash },
  disc: {
    width: 56,
    height: 56,
    marginTop: -space.md - RISE,
    marginBottom: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.raisedTab,
  },
}));
