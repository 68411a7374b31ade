import type { ComponentType } from 'react';
import { StationAnnouncements } from '@/components/announcements';
import { BookParking, BookSwap } from '@/screens/station/booking-actions';
import { CompactAmenities, Directions } from './amenities';
import { ChargerOutlook } from './charger-outlook';
import { CheckoutNotice } from './checkout-notice';
import { Connectors } from './connectors';
import { FaultReport } from './fault-report';
import { Fuels } from './fuels';
import { Hours } from './hours';
import { Listed } from './listed';
import { MobilitySection } from './mobility';
import { OperatorMessage } from './operator-message';
import { Packs } from './packs';
import { Parking } from './parking';
import type { SectionProps } from './props';
import { Reliability } from './reliability';
import { SharedVehiclesSection } from './shared-vehicles';
import { Summary } from './summary';
import { TariffDetails } from './tariff-details';

/** From the top. Each draws nothing at a station where it has nothing to say. */
export const sections: ComponentType<SectionProps>[] = [
  Summary,
  StationAnnouncements,
  OperatorMessage,
  Listed,
  Connectors,
  ChargerOutlook,
  TariffDetails,
  Packs,
  BookSwap,
  SharedVehiclesSection,
  MobilitySection,
  Fuels,
  CompactAmenities,
  Directions,
  Parking,
  BookParking,
  Reliability,
  FaultReport,
  Hours,
  CheckoutNotice,
];
