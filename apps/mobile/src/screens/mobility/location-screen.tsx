import { useNavigation } from '@react-navigation/native';
import { distanceKm, roundPosition, type Position } from '@urjapath/domain/geo';
import type { HubPlace } from '@urjapath/domain/hubs';
import { mobilityModes, type MobilityMode } from '@urjapath/domain/mobility';
import { hubPolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { AccountGate } from '@/components/sign-in/account-gate';
import { useLocation } from '@/hooks/use-location';
import { useRequest } from '@/hooks/use-request';
import { describeFailure, formatDistance } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { PinMap } from './pin-map';

export function MobilityLocationScreen({ route }: ScreenProps<'MobilityLocation'>) {
  return (
    <AccountGate vehicle>
      <LocationPage initialHub={route.params?.hub} />
    </AccountGate>
  );
}

function getHintKey(mode: MobilityMode, hasPosition: boolean) {
  if (!hasPosition) return 'placePin';
  return mode === 'on_call' ? 'movePin' : 'noCallOutFee';
}

function LocationPage({ initialHub }: { initialHub?: HubPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = useLocation();
  const [mode, setMode] = useState<MobilityMode>('on_call');
  const [manualPin, setManualPin] = useState<Position | null>(null);
  const [selectedHubId, setSelectedHubId] = useState(initialHub?.id);

  const pin = manualPin ?? position;
  const searchCentre = mode === 'on_spot' ? (initialHub ?? pin) : pin;
  const near = searchCentre && roundPosition(searchCentre);
  const sites = useRequest('mobility.hubs', near && { near });
  const hubs = sites.data?.map(({ station }) => station) ?? [];
  const hub = hubs.find(({ id }) => mode === 'on_spot' && id === selectedHubId) ?? hubs[0];

  function openOrder() {
    if (!near || !hub) return;
    navigation.navigate(
      'MobilityOrder',
      mode === 'on_call' ? { mode, near } : { mode, near, hubId: hub.id },
    );
  }

  return (
    <Page
      title={t('mobility.title')}
      scroll={false}
      footer={
        <Footer
          label={hub?.name}
          value={hub && pin ? formatDistance(distanceKm(pin, hub)) : undefined}
          reason={t(`mobility.location.${getHintKey(mode, near !== null)}`)}
        >
          {sites.empty && (
            <Note tone="amber" message={t('mobility.noCrewInReach', { km: hubPolicy.reachKm })} />
          )}
          {sites.error ? (
            <>
              <Note tone="red" message={describeFailure(sites.error)} />
              <Button kind="outline" label={t('components.retry')} onPress={sites.retry} />
            </>
          ) : (
            <Button
              label={t('mobility.location.continue')}
              busy={sites.loading}
              disabled={!hub}
              onPress={openOrder}
            />
          )}
        </Footer>
      }
    >
      <PinMap
        pin={pin}
        hubs={hubs}
        selectedHub={mode === 'on_spot' ? hub : undefined}
        onMovePin={setManualPin}
        onSelectHub={setSelectedHubId}
      >
        <Segments
          label={t('mobility.modeLabel')}
          options={mobilityModes.map((value) => ({ value, label: t(`mobility.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </PinMap>
    </Page>
  );
}
