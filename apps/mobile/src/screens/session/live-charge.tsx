import { isMeterSilent, type Session } from '@urjapath/domain/charging';
import { formatRupees } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { Ring } from '@/components/ring';
import { Row } from '@/components/stack';
import { connectorWords } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { formatAge, formatDuration, formatTimer, sentence } from '@/i18n';
import { useTheme } from '@/theme';

function troubleWith(session: Session, now: Instant) {
  const { awaitingRecord, stopAskedAt, readingAt, startedAt } = session;
  if (awaitingRecord) return 'awaitingRecord';
  if (stopAskedAt !== null && now - stopAskedAt >= chargingPolicy.resendStopAfter)
    return 'stopUnanswered';
  return isMeterSilent({ readingAt: readingAt ?? startedAt }, now) ? 'silent' : null;
}

export function LiveCharge({ session, stale }: { session: Session; stale: boolean }) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const now = useNow(1000);
  const { connector, costPaise, prepaidPaise, perKwhPaise, powerKw, readingAt, batteryPercent } =
    session;
  // An old reading is the charger's fault only if the phone is hearing from the server.
  const trouble = stale ? null : troubleWith(session, now);
  const flowing = session.idle ? 'idle' : 'active';
  const state = session.status === 'stopping' ? 'stopping' : flowing;

  return (
    <>
      {trouble && (
        <Note
          tone="amber"
          title={t(`session.${trouble}.title`)}
          message={sentence(`session.${trouble}.message`, {
            prepaidPaise,
            wait: formatDuration(chargingPolicy.settleAfterStop),
          })}
        >
          <HelplineButton operatorId={session.operatorId} />
        </Note>
      )}
      {state === 'idle' && !trouble && <Note tone="amber" message={t('session.idleNote')} />}
      <Card tone="blue">
        <Ring progress={costPaise / Math.max(1, prepaidPaise)} label={t('session.prepaidUsed')}>
          <Text variant={compact ? 'hero' : 'largeFigure'} maxFontSizeMultiplier={1.1}>
            {(session.energyWh / 1000).toFixed(2)}
          </Text>
          <Text bold color="quiet">
            {t('charge.kwh')}
          </Text>
        </Ring>
        <Row center wrap gap="xs">
          <StatusPill
            tone="blue"
            dot
            live={!trouble && !stale}
            label={t(`session.states.${state}`)}
          />
          <Text variant="note" color="quiet">
            {readingAt === null
              ? t('session.noReading')
              : t('session.readingAge', { age: formatAge(readingAt, now) })}
          </Text>
        </Row>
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
          value={powerKw === null || trouble ? '–' : powerKw.toFixed(1)}
          unit={t('charge.kw')}
        />
        <FigureTile
          icon="time-outline"
          tone="blue"
          label={t('session.time')}
          value={formatTimer(now - (session.startedAt ?? now))}
        />
      </FigureGrid>
      <Card>
        <FactRows
          facts={[
            {
              label: t('session.battery'),
              value: batteryPercent === null ? null : `${Math.round(batteryPercent)}%`,
            },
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
      <Note
        icon="shield-checkmark-outline"
        message={sentence('session.autoStop', { prepaidPaise })}
      />
    </>
  );
}
