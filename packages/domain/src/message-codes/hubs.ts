export type HubErrorCode = 'hub_closed' | 'hub_full' | 'hub_vehicle_out' | 'hub_code_taken';
