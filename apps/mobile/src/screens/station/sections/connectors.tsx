import { formatRupees } from '@urjapath/domain/money';
import { offerStatus } from '@urjapath/domain/pins';
import type { PriceSummary } from '@urjapath/domain/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Note } from '@/components/note';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { connectorWords, priceWords } from '@/components/station/words';
import { Text } from '@/components/text';
import { useHeardAt } from '@/hooks/use-heard-at';
import { formatAge, i18n, joinFacts } from '@/i18n';
import { formatTimeInUse } from './in-use';
import { OfferTag } from './offer-tag';
import type { SectionProps } from './props';

const SHOWN_AT_FIRST = 6;

function feeWords(price: PriceSummary): string {
  const idle = formatRupees(price.idlePerMinutePaise);
  return joinFacts([
    price.perMinutePaise + price.startFeePaise > 0 && i18n.t('station.connectors.feesIncluded'),
    price.idlePerMinutePaise > 0
      ? i18n.t('station.connectors.idleFee', { price: idle })
      : i18n.t('station.connectors.noIdleFee'),
  ]);
}

export function Connectors(props: SectionProps) {
  const { station, pin, standing, choices, selected, onSelect, now } = props;
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const heardAt = useHeardAt(pin);
  if (choices.length === 0) return null;
  const shown = choices.filter(
    (choice, index) => expanded || index < SHOWN_AT_FIRST || choice === selected,
  );
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <SectionHeading icon="flash-outline" title={t('station.connectors.title')} />
        <Text variant="note" color="quiet">
          {t('station.withGst')}
        </Text>
      </Stack>
      {station.unseen && <Note tone="amber" message={t('station.unseen')} />}
      <Stack gap="sm" role="radiogroup" aria-label={t('station.connectors.title')}>
        {shown.map((choice) => {
          const { connector, status, price, startBlocker } = choice;
          const blocker = status === 'outoforder' ? null : startBlocker;
          const isUsable = status === 'available' && !blocker && standing.status !== 'closed';
          return (
            <ChoiceRow
              key={connector.id}
              icon="flash"
              tone={isUsable ? 'green' : 'grey'}
              title={connectorWords(connector)}
              detail={connector.label}
              selected={choice === selected}
              onPress={() => onSelect(connector.id)}
              trailing={
                <OfferTag
                  stationStatus={standing.status}
                  status={blocker ? 'unknown' : offerStatus[status]}
                  label={blocker ? t(`scan.problems.${blocker}`) : t(`station.status.${status}`)}
                  price={priceWords(price && { paise: price.allInPerKwhPaise, per: 'kwh' })}
                />
              }
            >
              <Text variant="note" color="quiet">
                {joinFacts([
                  formatTimeInUse(choice, choices, now),
                  price && feeWords(price),
                  t('station.updated', {
                    age: formatAge(Math.max(connector.statusAt, heardAt), now),
                  }),
                ])}
              </Text>
            </ChoiceRow>
          );
        })}
      </Stack>
      {shown.length < choices.length && (
        <Button
          kind="link"
          label={t('station.connectors.showAll', { total: choices.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Stack>
  );
}
