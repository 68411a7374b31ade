import type { ChargerMatch, ChargerOffer } from '@urjapath/domain/charging';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { connectorWords } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { ChargerCard } from './charger-card';
import { ProblemNote } from './problem-note';

/** A charger that is held for the driver's own booking, or by their own cable, is no problem. */
export function canUse({ problem, bookingId, needsPlugConfirmation }: ChargerOffer): boolean {
  return problem === null || bookingId !== null || needsPlugConfirmation;
}

interface Props {
  match: ChargerMatch;
  onChoose: (offer: ChargerOffer) => void;
  onClose: () => void;
}

/** Names the charger that a code led to, asks which gun, or says why it cannot be used. */
export function MatchSheet({ match: { station, offers }, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const usable = offers.filter(canUse);
  // Starting the wrong gun costs the driver a failed start, so none is guessed for them.
  const obvious = usable.length === 1 ? usable[0] : usable.find(({ bookingId }) => bookingId);
  const [chosen, choose] = useState(obvious);
  const only = offers.length === 1 ? offers[0] : undefined;
  const explained = chosen ?? only;
  const question = only ? 'scan.found' : 'scan.whichGun';

  const footer =
    usable.length === 0 ? (
      <Button label={t('session.scanAnother')} onPress={onClose} />
    ) : (
      <Button
        label={t(chosen?.bookingId ? 'scan.openBooking' : 'scan.chooseAmount')}
        disabled={!chosen}
        onPress={() => chosen && onChoose(chosen)}
      />
    );
  return (
    <Sheet
      open
      title={t(usable.length === 0 ? 'scan.unusable' : question)}
      onClose={onClose}
      footer={footer}
    >
      {only ? (
        <ChargerCard station={station} offer={only} />
      ) : (
        <>
          <IconLine icon="location-outline" text={station.name} />
          <Stack gap="sm" role="radiogroup" aria-label={t('scan.whichGun')}>
            {offers.map((offer) => (
              <ChoiceRow
                key={offer.connector.id}
                icon="flash-outline"
                title={offer.connector.label}
                detail={connectorWords(offer.connector)}
                trailing={
                  offer.problem && !offer.bookingId ? (
                    <StatusPill tone="grey" label={t(`scan.problems.${offer.problem}`)} />
                  ) : undefined
                }
                selected={offer === chosen}
                disabled={!canUse(offer)}
                onPress={() => choose(offer)}
              />
            ))}
          </Stack>
        </>
      )}
      {explained && !explained.bookingId && <ProblemNote offer={explained} />}
      {chosen && (!chosen.problem || !!chosen.bookingId) && (
        <Note
          tone={chosen.bookingId ? 'green' : 'blue'}
          message={t(chosen.bookingId ? 'scan.booked' : 'scan.plugInFirst')}
        />
      )}
    </Sheet>
  );
}
