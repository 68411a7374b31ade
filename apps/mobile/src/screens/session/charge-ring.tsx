import type { Session } from '@urjapath/domain/charging';
import type { Paise } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { Ring } from '@/components/ring';
import { Text } from '@/components/text';
import { sentence } from '@/i18n';
import { useTheme } from '@/theme';

interface Props {
  session: Session;
  energyWh: number;
  costPaise: Paise;
}

/** The battery's level where the charger reports it, and otherwise the prepaid money used. */
export function ChargeRing({ session, energyWh, costPaise }: Props) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const { batteryPercent, prepaidPaise, target } = session;
  const ring =
    batteryPercent === null
      ? {
          progress: costPaise / Math.max(1, prepaidPaise),
          label: t('session.prepaidUsed'),
          figure: (energyWh / 1000).toFixed(2),
          unit: t('charge.kwh'),
          caption: sentence('session.prepaidUsedOf', { costPaise, prepaidPaise }),
        }
      : {
          progress: batteryPercent / 100,
          label: t('session.battery'),
          figure: `${Math.round(batteryPercent)}%`,
          unit: t('session.battery'),
          caption: target?.percent ? t('session.chargingTo', { percent: target.percent }) : null,
        };
  return (
    <>
      <Ring progress={ring.progress} label={ring.label}>
        <Text variant={compact ? 'hero' : 'largeFigure'} maxFontSizeMultiplier={1.1}>
          {ring.figure}
        </Text>
        <Text bold color="quiet">
          {ring.unit}
        </Text>
      </Ring>
      {!!ring.caption && (
        <Text bold center>
          {ring.caption}
        </Text>
      )}
    </>
  );
}
