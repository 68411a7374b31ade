import type { ConnectorChoice, StationDetails } from '@/hooks/use-station';

/** What every section of Station Detail, and its footer, is given. */
export interface SectionProps extends StationDetails {
  /** Null at a station with no connectors. */
  selected: ConnectorChoice | null;
  onSelect: (connectorId: string) => void;
}
