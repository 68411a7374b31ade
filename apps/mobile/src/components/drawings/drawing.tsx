import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePaints, type Paints } from './paints';

const drawings = {
  map: ({ paper, green }) => (
    <>
      <Path d="m22 40 18-6 20 6 18-6v36l-18 6-20-6-18 6z" fill={paper} />
      <Path d="M40 34v36M60 40v36" />
      <Path d="M50 60c-8-9-13-16-13-23a13 13 0 0 1 26 0c0 7-5 14-13 23z" fill={green} />
      <Circle cx={50} cy={37} r={4.5} fill={paper} />
    </>
  ),
  search: ({ paper, green }) => (
    <>
      <Path d="m60 60 15 15" strokeWidth={7} />
      <Circle cx={45} cy={45} r={21} fill={paper} />
      <Path d="m48 32-11 15h8l-3 11 11-15h-8z" fill={green} />
    </>
  ),
  offline: ({ paper, sun }) => (
    <>
      <Path d="M33 64a13 13 0 0 1-1-26 18 18 0 0 1 35 2 12 12 0 0 1 0 24z" fill={paper} />
      <Circle cx={64} cy={66} r={12} fill={paper} />
      <Path d="m60 62 8 8m0-8-8 8" stroke={sun} strokeWidth={3.5} />
    </>
  ),
  orders: ({ paper, green }) => (
    <>
      <Path d="M30 23h40v54l-8-5-6 5-6-5-6 5-6-5-8 5z" fill={paper} />
      <Rect x={38} y={32} width={24} height={9} rx={3} fill={green} />
      <Path d="M38 51h24M38 60h14" />
    </>
  ),
  charge: ({ paper, green }) => (
    <>
      <Rect x={28} y={23} width={32} height={53} rx={7} fill={paper} />
      <Path d="M23 76h42M60 54h3a4 4 0 0 1 4 4v4a4.5 4.5 0 0 0 9 0V47M73 38v-5M79 38v-5" />
      <Rect x={70} y={38} width={12} height={9} rx={3} fill={green} />
      <Path d="m47 35-11 16h8l-3 13 11-17h-8z" fill={green} />
    </>
  ),
  pay: ({ paper, green }) => (
    <>
      <Rect x={30} y={20} width={36} height={60} rx={7} fill={paper} />
      <Path d="M41 36h15M41 42h15M44 36c10 0 10 13-3 13l11 11" />
      <Circle cx={68} cy={66} r={12} fill={green} />
      <Path d="m63 66 4 4 7-8" stroke={paper} strokeWidth={3} />
    </>
  ),
  scan: ({ paper, green }) => (
    <>
      <Rect x={25} y={25} width={50} height={50} rx={9} fill={paper} />
      <Path d="M34 34h12v12H34zM54 34h12v12H54zM34 54h12v12H34z" fill={green} />
      <Path d="M54 60v-6h6v6h6v6h-8" />
    </>
  ),
  alerts: ({ paper, green }) => (
    <>
      <Circle cx={50} cy={70} r={7} fill={green} />
      <Path d="M27 68c5-5 6-11 6-22a17 17 0 0 1 34 0c0 11 1 17 6 22z" fill={paper} />
      <Path d="M50 23v5M24 40a26 26 0 0 1 6-12M76 40a26 26 0 0 0-6-12" />
    </>
  ),
  vehicle: ({ paper, green }) => (
    <>
      <Path d="M19 64V54l6-5 7-14h28l11 14 10 4v11z" fill={paper} />
      <Path d="m36 41-4 9h31l-7-9z" fill={green} />
      <Circle cx={34} cy={65} r={7} fill={green} />
      <Circle cx={67} cy={65} r={7} fill={green} />
    </>
  ),
  route: ({ paper, green }) => (
    <>
      <Path d="M30 72h30a7 7 0 0 0 0-14H40a6 6 0 0 1 0-12h24" strokeDasharray="4 5" />
      <Circle cx={28} cy={72} r={6} fill={paper} />
      <Path d="M66 47c-6-7-10-12-10-17a10 10 0 0 1 20 0c0 5-4 10-10 17z" fill={green} />
      <Circle cx={66} cy={30} r={3.5} fill={paper} />
    </>
  ),
  chat: ({ paper, green }) => (
    <>
      <Path d="M50 46h22a6 6 0 0 1 6 6v24l-8-7H50a6 6 0 0 1-6-6V52z" fill={green} />
      <Path d="M29 27h30a7 7 0 0 1 7 7v15a7 7 0 0 1-7 7H32l-10 8V34a7 7 0 0 1 7-7z" fill={paper} />
      <Path d="M32 38h24M32 46h15" />
    </>
  ),
  gift: ({ paper, green }) => (
    <>
      <Path d="M29 48h42v28H29zM25 37h50v11H25z" fill={paper} />
      <Path d="M45 37h10v39H45z" fill={green} />
      <Path d="M50 37c-18 0-16-14-9-14 5 0 9 7 9 14 0-7 4-14 9-14 7 0 9 14-9 14z" />
    </>
  ),
} satisfies Record<string, (paints: Paints) => ReactNode>;

export type DrawingName = keyof typeof drawings;

/** A small picture on a mint disc, for empty states and onboarding. */
export function Drawing({ name, size = 148 }: { name: DrawingName; size?: number }) {
  const paints = usePaints();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={paints.wash} />
      <G
        fill="none"
        stroke={paints.line}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawings[name](paints)}
      </G>
    </Svg>
  );
}
