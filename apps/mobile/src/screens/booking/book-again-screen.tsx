import { resourcesFor } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { AccountGate } from '@/components/sign-in/account-gate';
import type { StationDetails } from '@/hooks/use-station';
import type { ScreenProps } from '@/types/navigation';
import { AtStation } from './at-station';
import { Confirmation } from './confirm-screen';
import { useDraft } from './use-draft';
import { useSlotChoice } from './use-slot-choice';

type Props = ScreenProps<'BookAgain'>;

/** Confirms what the picker would have started with. */
function Repeat({ navigation, route: { params }, details }: Props & { details: StationDetails }) {
  const { t } = useTranslation();
  const { station } = details;
  const { type, wanted, connector, parking, minutes } = useDraft(details, params);
  const resources = resourcesFor(type, connector?.evseKey, parking);
  const { startAt } = params;
  const { chosen, slots } = useSlotChoice({ station, connector, resources, minutes, startAt });
  const openPicker = () => navigation.replace('SlotPicker', params);
  const changeButton = <Button kind="link" label={t('swap.change')} onPress={openPicker} />;

  if (chosen && wanted) {
    const order = { stationId: station.id, ...chosen, wanted, parking };
    return (
      <Confirmation details={details} order={order} onChangeTime={openPicker}>
        {changeButton}
      </Confirmation>
    );
  }
  const message = t(wanted ? 'booking.picker.dayFull' : 'booking.picker.needsVehicle');
  return (
    <Page title={t('booking.confirm.title')}>
      <QueryView query={slots}>
        {() => (
          <Note tone="amber" message={message}>
            {changeButton}
          </Note>
        )}
      </QueryView>
    </Page>
  );
}

export function BookAgainScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <AccountGate vehicle>
      <AtStation stationId={props.route.params.stationId} title={t('booking.confirm.title')}>
        {(details) => <Repeat {...props} details={details} />}
      </AtStation>
    </AccountGate>
  );
}
