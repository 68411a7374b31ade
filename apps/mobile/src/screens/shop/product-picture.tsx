import type { ProductCategory } from '@urjapath/domain/shop';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePaints, type Paints } from '@/components/drawings/paints';
import { Stack } from '@/components/stack';
import { useTheme } from '@/theme';

const pictures: Record<ProductCategory, (paints: Paints) => ReactNode> = {
  wall_charger: ({ paper, green }) => (
    <>
      <Path d="M41 66v6a14 14 0 0 0 14 14h4a14 14 0 0 0 14-14V56" strokeWidth={3.5} />
      <Rect x={22} y={14} width={38} height={52} rx={12} fill={paper} />
      <Circle cx={41} cy={35} r={12} fill={green} />
      <Path d="m43 28-6 8h8l-6 7" stroke={paper} />
      <Path d="M35 56h12M70 36v-6M76 36v-6" />
      <Path d="M66 36h14v11l-4 9h-6l-4-9z" fill={green} />
    </>
  ),
  portable_charger: ({ paper, green }) => (
    <>
      <Path d="M50 32v-6a12 12 0 0 0-26 0v28M50 70v4a12 12 0 0 0 26 0V44" strokeWidth={3.5} />
      <Rect x={39} y={30} width={22} height={42} rx={7} fill={paper} />
      <Rect x={44} y={37} width={12} height={12} rx={3} fill={green} />
      <Path d="M45 57h10M45 63h10M20 68v7M28 68v7" />
      <Path d="M16 68v-6a8 8 0 0 1 16 0v6z" fill={paper} />
      <Path d="M69 22h14v13l-4 9h-6l-4-9z" fill={green} />
    </>
  ),
  cable: ({ paper, green }) => (
    <>
      <Circle cx={44} cy={44} r={27} strokeWidth={3.5} />
      <Circle cx={44} cy={44} r={20} stroke={green} strokeWidth={3.5} />
      <Circle cx={44} cy={44} r={13} strokeWidth={3.5} />
      <Path d="M56 53h22a18 18 0 1 1-22 0z" fill={paper} />
      <Path d="M62 60h.1M72 60h.1M58 68h.1M67 68h.1M76 68h.1M62 76h.1M72 76h.1" strokeWidth={5} />
    </>
  ),
  adapter: ({ paper, green }) => (
    <>
      <Path d="M40 26V15M50 26V12M60 26V15" strokeWidth={4} />
      <Rect x={33} y={26} width={34} height={16} rx={4} fill={green} />
      <Rect x={26} y={38} width={48} height={46} rx={11} fill={paper} />
      <Circle cx={50} cy={53} r={5} fill={green} />
      <Circle cx={40} cy={69} r={4} fill={green} />
      <Circle cx={60} cy={69} r={4} fill={green} />
    </>
  ),
  battery: ({ paper, green }) => (
    <>
      <Path d="M27 32v-8h11v8M62 32v-8h11v8" fill={paper} />
      <Rect x={19} y={36} width={62} height={42} rx={6} fill={paper} />
      <Rect x={16} y={31} width={68} height={11} rx={4} fill={green} />
      <Path d="m53 48-10 13h7l-3 11 10-14h-7z" fill={green} />
      <Path d="M27 54h8M65 54h8M69 50v8" />
    </>
  ),
  accessory: ({ paper, green }) => (
    <>
      <Path d="M38 32v-5a7 7 0 0 1 7-7h10a7 7 0 0 1 7 7v5" strokeWidth={3.5} />
      <Rect x={18} y={32} width={64} height={48} rx={12} fill={paper} />
      <Path d="M18 45h64" strokeDasharray="2 4" />
      <Rect x={37} y={55} width={26} height={15} rx={5} fill={green} />
    </>
  ),
};

interface Props {
  category: ProductCategory;
  size: number;
  /** The mint ground fills its parent's width. */
  wide?: boolean;
}

export function ProductPicture({ category, size, wide }: Props) {
  const paints = usePaints();
  const { radius } = useTheme();
  const ground = {
    backgroundColor: paints.wash,
    borderRadius: wide ? radius.card : radius.control,
  };
  return (
    <Stack center style={[ground, !wide && { width: size }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <G
          stroke={paints.line}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={2}
          fill="none"
        >
          {pictures[category](paints)}
        </G>
      </Svg>
    </Stack>
  );
}
