export const PLATFORM_SETTINGS_PATH = 'settings/platform';

export const getAccessPath = (userId: string) => `access/${userId}`;
export const getProfilePath = (userId: string) => `users/${userId}`;
export const getAlertsPath = (userId: string) => `users/${userId}/alerts`;
export const getFavouritesPath = (userId: string) => `users/${userId}/favourites`;
export const getSavedTripsPath = (userId: string) => `users/${userId}/trips`;
export const getVehiclesPath = (userId: string) => `users/${userId}/vehicles`;
export const getRewardEntryPath = (userId: string, purchaseId: string) =>
  `users/${userId}/rewards/${purchaseId}`;

export const getStationPath = (stationId: string) => `stations/${stationId}`;
export const getConnectorsPath = (stationId: string) => `stations/${stationId}/connectors`;
export const getConnectorPath = (stationId: string, connectorId: string) =>
  `${getConnectorsPath(stationId)}/${connectorId}`;
export const getSlotDayPath = (stationId: string, date: string) =>
  `stations/${stationId}/slots/${date}`;
export const getTariffPath = (tariffId: string) => `tariffs/${tariffId}`;
export const getOperatorPath = (operatorId: string) => `operators/${operatorId}`;
export const getFeedPath = (feedId: string) => `feeds/${feedId}`;
export const getHubPath = (hubId: string) => `hubs/${hubId}`;

export const getPurchasePath = (purchaseId: string) => `purchases/${purchaseId}`;
export const getSessionPath = (purchaseId: string) => `sessions/${purchaseId}`;
export const getBookingPath = (purchaseId: string) => `bookings/${purchaseId}`;
export const getSwapPath = (purchaseId: string) => `swaps/${purchaseId}`;
export const getRidePath = (purchaseId: string) => `rides/${purchaseId}`;
export const getGoodsOrderPath = (purchaseId: string) => `goodsOrders/${purchaseId}`;
export const getCareRequestPath = (purchaseId: string) => `careRequests/${purchaseId}`;
export const getMobilityRequestPath = (purchaseId: string) => `mobilityRequests/${purchaseId}`;

export const getJobContactPath = (jobId: string) => `jobContacts/${jobId}`;
export const getCrewPositionPath = (crewId: string) => `crewPositions/${crewId}`;
export const getTicketPath = (ticketId: string) => `tickets/${ticketId}`;
