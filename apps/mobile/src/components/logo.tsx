import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '@urjapath/tokens';

/** A road that turns in a U and ends as a bolt: urja (energy) and path. */
export function Logo({ size = 40 }: { size?: number }) {
  const { brandDeep, brandBright, white } = fixedColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Rect width={96} height={96} rx={26} fill={brandDeep} />
      <Path
        d="M29 26v29a17 17 0 0 0 33.3 4.8"
        stroke={white}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Path
        d="M29 27v28a17 17 0 0 0 33.3 4.8"
        stroke={brandDeep}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="5 6.4"
      />
      <Path
        d="M68 15 52 35h10l-3 14 17-21H65z"
        fill={brandBright}
        stroke={brandBright}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
