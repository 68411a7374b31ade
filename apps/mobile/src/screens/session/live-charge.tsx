import { estimateProgress, isMeterSilent, type Session } from '@urjapath/domain/charging';
import { formatRupees } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { connectorWords } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { formatAge, formatDuration, formatEnergy, formatTime, formatTimer, sentence } from '@/i18n';
import { FaultNotice, IdleNotice, PromiseNotice, type ChargeFault } from './charge-notices';
import { ChargeRing } from './charge-ring';

function findFault(session: Session, now: Instant): ChargeFault | null {
  const { settleAt, awaitingRecord, stopAskedAt } = session;
  if (awaitingRecord) return settleAt ? 'awaitingClosingRecord' : 'awaitingRecord';
  if (stopAskedAt !== null && now - stopAskedAt >= chargingPolicy.resendStopAfter)
    return 'stopUnanswered';
  return isMeterSilent(session, now) ? 'silent' : null;
}

export function LiveCharge({ session, stale }: { session: Session; stale: boolean }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const { connector, prepaidPaise, perKwhPaise, powerKw, readingAt, expectedEndAt } = session;
  // An old reading is the charger's fault only if the phone is hearing from the server.
  const fault = stale ? null : findFault(session, now);
  const { isEstimate, energyWh, costPaise } =
    fault || stale ? { ...session, isEstimate: false } : estimateProgress(session, now);
  const flowing = session.idle ? 'idle' : 'active';
  const state = session.status === 'stopping' ? 'stopping' : flowing;
  const timeLeft = state === 'active' && !fault && expectedEndAt ? expectedEndAt - now : null;

  return (
    <>
      {fault && <FaultNotice session={session} fault={fault} />}
      {state === 'idle' && !fault && <IdleNotice session={session} />}
      {!!session.bookedFrom && state !== 'stopping' && (
        <Note
          tone={now >= session.bookedFrom - chargingPolicy.warningLead ? 'amber' : 'blue'}
          message={t('charge.bookedFrom', { time: formatTime(session.bookedFrom) })}
        />
      )}
      <Card tone="blue">
        <ChargeRing session={session} energyWh={energyWh} costPaise={costPaise} />
        <Row center wrap gap="xs">
          <StatusPill
            tone="blue"
            dot
            live={!fault && !stale}
            label={t(`session.states.${state}`)}
          />
          {timeLeft !== null && (
            <Text>
              {t('session.timeLeft', { duration: formatDuration(Math.max(MINUTE, timeLeft)) })}
            </Text>
          )}
        </Row>
        <Text variant="note" color="quiet" center>
          {readingAt === null
            ? t('session.noReading')
            : t(isEstimate ? 'session.estimated' : 'session.readingAge', {
                age: formatAge(readingAt, now),
              })}
        </Text>
      </Card>
      <FigureGrid>
        <FigureTile
          icon="receipt-outline"
          label={t('session.cost')}
          value={formatRupees(costPaise)}
        />
        <FigureTile
          icon="shield-checkmark-outline"
          label={t('session.balance')}
          value={formatRupees(prepaidPaise - costPaise)}
        />
        <FigureTile
          icon="flash-outline"
          tone="blue"
          label={t('session.power')}
          value={powerKw === null || fault ? '–' : powerKw.toFixed(1)}
          unit={t('charge.kw')}
        />
        <FigureTile
          icon="time-outline"
          tone="blue"
          label={t('session.time')}
          value={formatTimer(now - (session.startedAt ?? now))}
        />
        {session.batteryPercent !== null && (
          <FigureTile
            icon="battery-charging-outline"
            tone="blue"
            label={t('session.energy')}
            value={formatEnergy(energyWh)}
          />
        )}
      </FigureGrid>
      <Card>
        <FactRows
          facts={[
            { label: t('scan.charger'), value: connector.label },
            { label: t('scan.connector'), value: connectorWords(connector) },
            {
              label: t('scan.price'),
              value: perKwhPaise ? sentence('session.perKwh', { perKwhPaise }) : null,
            },
            { label: t('receipt.prepaid'), value: formatRupees(prepaidPaise) },
          ]}
        />
      </Card>
      <PromiseNotice session={session} />
    </>
  );
}
