import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Note } from '@/components/note';
import { endTrip } from './use-trips';

export function EndTripButton({ hasBookings }: { hasBookings: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('trips.live.end');
  return (
    <>
      <Button kind="dangerOutline" label={label} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title={label}
        message={t('trips.live.endMessage')}
        confirm={{ kind: 'danger', label, onPress: endTrip }}
        onClose={() => setOpen(false)}
      >
        {hasBookings && <Note tone="amber" message={t('trips.live.endBookings')} />}
      </ConfirmSheet>
    </>
  );
}
