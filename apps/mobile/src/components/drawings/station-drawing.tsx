import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { StationKind } from '@urjapath/domain/stations';
import { radius } from '@urjapath/tokens';
import { usePaints, type Paints } from './paints';

type Part = (paints: Paints) => ReactNode;

/** Each stands on y = 100 in a box 80 wide. */
const machines: Record<StationKind, Part> = {
  charging: ({ paper, green, deep }) => (
    <>
      <Path d="M58 58h4a6 6 0 0 1 6 6v12a5 5 0 0 0 10 0V46" />
      <Rect x={72} y={32} width={12} height={15} rx={4} fill={green} />
      <Rect x={8} y={8} width={50} height={90} rx={10} fill={paper} />
      <Rect x={17} y={18} width={32} height={18} rx={4} fill={deep} />
      <Path d="M37 46 22 68h10l-3 17 15-23H34z" fill={green} />
      <Rect x={2} y={94} width={62} height={6} rx={3} fill={deep} />
    </>
  ),
  swap: ({ paper, green, wash, deep }) => (
    <>
      <Rect x={4} y={8} width={72} height={92} rx={9} fill={paper} />
      <Rect x={13} y={16} width={54} height={11} rx={3} fill={deep} />
      {[34, 55, 76].flatMap((y) =>
        [13, 43].map((x) => (
          <G key={`${x} ${y}`}>
            <Rect
              x={x}
              y={y}
              width={24}
              height={16}
              rx={4}
              fill={x === 43 && y === 55 ? wash : green}
            />
            <Path d={`M${x + 8} ${y + 8}h8`} stroke={paper} />
          </G>
        )),
      )}
    </>
  ),
  fuel: ({ paper, sun, deep }) => (
    <>
      <Path d="M58 58h4a6 6 0 0 1 6 6v12a6 6 0 0 0 12 0V36L68 22M80 48h-8V28" />
      <Rect x={8} y={8} width={50} height={90} rx={8} fill={paper} />
      <Rect x={17} y={18} width={32} height={22} rx={4} fill={deep} />
      <Path d="M33 51c7 9 11 14 11 20a11 11 0 0 1-22 0c0-6 4-11 11-20z" fill={sun} />
      <Rect x={2} y={94} width={62} height={6} rx={3} fill={deep} />
    </>
  ),
  hub: ({ paper, green, wash }) => (
    <>
      <Path d="M0 100V36l40-26 40 26v64z" fill={paper} />
      <Path d="M14 100V64h52v36zM14 73h52M14 82h52" fill={wash} />
      <Path d="M43 26 31 43h8l-2 13 12-18h-8z" fill={green} />
    </>
  ),
};

const wheels = ({ paper, deep }: Paints, ...places: number[]) =>
  places.map((x) => (
    <G key={x}>
      <Circle cx={x} cy={88} r={12} fill={deep} />
      <Circle cx={x} cy={88} r={5} fill={paper} />
    </G>
  ));

const car: Part = (paints) => (
  <>
    <Path
      d="M6 88a6 6 0 0 1-6-6V66l14-24a10 10 0 0 1 9-5h50a14 14 0 0 1 10 4l19 19 22 5a10 10 0 0 1 8 10v7a6 6 0 0 1-6 6z"
      fill={paints.paper}
    />
    <Path d="m24 45-9 16h33V45zM56 45v16h35L75 45z" fill={paints.green} />
    <Path d="M57 69h8M122 72h6" />
    {wheels(paints, 28, 104)}
  </>
);

const scooter: Part = (paints) => (
  <>
    {wheels(paints, 30, 102)}
    <Path d="M102 86 88 36H76" />
    <Path
      d="M12 84c0-14 8-22 20-22h26v16h18l14-26 12 22c-10 2-14 6-16 14H50z"
      fill={paints.paper}
    />
    <Rect x={20} y={53} width={42} height={9} rx={4.5} fill={paints.green} />
    <Circle cx={93} cy={39} r={4} fill={paints.sun} />
  </>
);

const pen = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface Props {
  kind: StationKind;
  height: number;
  /** A rounded square with the machine alone. */
  thumbnail?: boolean;
}

/** A picture of the kind of station, as wide as its parent. */
export function StationDrawing({ kind, height, thumbnail }: Props) {
  const paints = usePaints();
  const { wash, line, green, paper, sun } = paints;
  const machine = machines[kind](paints);
  if (thumbnail) {
    return (
      <View
        aria-hidden
        style={{ width: height, height, borderRadius: radius.control, backgroundColor: wash }}
      >
        <Svg width={height} height={height} viewBox="-26 -13 134 134">
          <G {...pen} stroke={line} strokeWidth={4}>
            {machine}
          </G>
        </Svg>
      </View>
    );
  }
  // The skyline and the road run past the view box, to fill a picture of any width.
  return (
    <View aria-hidden style={{ height, overflow: 'hidden', backgroundColor: wash }}>
      <Svg width="100%" height={height} viewBox="50 0 290 210">
        <Circle cx={276} cy={72} r={15} fill={sun} opacity={0.75} />
        <Path
          d="M196 62a8 8 0 0 1 3-15 12 12 0 0 1 23 1 7 7 0 0 1 2 14z"
          fill={paper}
          opacity={0.8}
        />
        <Path
          d="M-200 170v-50h50v20h40V96h44v44h36v-28h40v20h30V84h36v40h100V98h30v22h26v-14a22 22 0 0 1 44 0v20h24V88h38v44h34v-22h44v30h40V98h46v32h88v40z"
          fill={green}
          opacity={0.16}
        />
        <Rect x={-400} y={170} width={1200} height={80} fill={green} opacity={0.3} />
        <G {...pen} stroke={line} strokeWidth={2.2}>
          <Path d="M-400 170H800" />
          <G transform="translate(76 70)">{machine}</G>
          <G transform="translate(180 70)">{(kind === 'swap' ? scooter : car)(paints)}</G>
        </G>
      </Svg>
    </View>
  );
}
