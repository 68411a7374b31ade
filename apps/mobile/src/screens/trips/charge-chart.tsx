import { getTripMode, type TripPlan } from '@urjapath/domain/trips';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { SectionHeading } from '@/components/section-heading';
import { formatDistance } from '@/i18n';
import { useTheme } from '@/theme';
import { percentWords } from '@/components/trips/words';

const HEIGHT = 168;
/** Room for the axes' labels. */
const MARGIN = { left: 42, right: 8, top: 10, bottom: 26 };

export function ChargeChart({ plan: { trip, stops, end } }: { plan: TripPlan }) {
  const { t } = useTranslation();
  const { colors, tones, font } = useTheme();
  const mode = getTripMode(trip);
  const [width, setWidth] = useState(0);
  const x = (km: number) => MARGIN.left + (km / end.atKm) * (width - MARGIN.left - MARGIN.right);
  const y = (percent: number) =>
    MARGIN.top + (1 - percent / 100) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const point = (km: number, percent: number) => `${x(km)},${y(percent)}`;
  const level = (percent: number) => ({
    x1: x(0),
    x2: x(end.atKm),
    y1: y(percent),
    y2: y(percent),
  });

  const charge = [
    point(0, trip.startPercent),
    ...stops.flatMap((stop) => [
      point(stop.atKm, stop.arrivePercent),
      point(stop.atKm, stop.leavePercent),
    ]),
    point(end.atKm, end.arrivePercent),
  ].join(' ');
  const { fontFamily, fontSize } = font('note');
  const lettering = { fontFamily, fontSize, fill: colors.quiet };
  const summary = t(`trips.modes.${mode}.chartSummary`, {
    start: percentWords(trip.startPercent),
    lowest: percentWords(Math.min(...[...stops, end].map((arrival) => arrival.arrivePercent))),
    end: percentWords(end.arrivePercent),
  });

  return (
    <Card>
      <SectionHeading
        icon={mode === 'fuel' ? 'water-outline' : 'battery-half-outline'}
        title={t(`trips.modes.${mode}.chartTitle`)}
      />
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width="100%" height={HEIGHT}>
            <Polygon
              points={`${point(0, 0)} ${charge} ${point(end.atKm, 0)}`}
              fill={tones.green.wash}
            />
            {[0, 50, 100].map((percent) => (
              <Fragment key={percent}>
                <Line {...level(percent)} stroke={colors.hairline} />
                <SvgText {...lettering} x={MARGIN.left - 6} y={y(percent) + 4} textAnchor="end">
                  {percentWords(percent)}
                </SvgText>
              </Fragment>
            ))}
            <Line {...level(trip.minPercent)} stroke={tones.amber.ink} strokeDasharray="4 4" />
            <Polyline
              points={charge}
              fill="none"
              stroke={tones.green.ink}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {[...stops, end].map(({ arriveAt, atKm, arrivePercent }) => (
              <Circle
                key={arriveAt}
                cx={x(atKm)}
                cy={y(arrivePercent)}
                r={4}
                fill={colors.card}
                stroke={tones.green.ink}
                strokeWidth={2}
              />
            ))}
            <SvgText {...lettering} x={x(end.atKm / 2)} y={HEIGHT - 6} textAnchor="middle">
              {formatDistance(end.atKm / 2)}
            </SvgText>
            <SvgText {...lettering} x={width} y={HEIGHT - 6} textAnchor="end">
              {formatDistance(end.atKm)}
            </SvgText>
          </Svg>
        )}
      </View>
      <IconLine
        icon="ellipsis-horizontal"
        color="amber"
        text={t('trips.chart.minimum', { charge: percentWords(trip.minPercent) })}
      />
    </Card>
  );
}
