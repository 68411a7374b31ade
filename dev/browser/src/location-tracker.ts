import type { LocationTracker } from '@/adapters';

let timer: ReturnType<typeof setInterval> | undefined;

/** Polls, because `watchPosition` is silent on a stationary computer. It ends with the tab. */
export const locationTracker: LocationTracker = {
  async start(intervalMs, onPosition) {
    const samplePosition = () =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => void onPosition({ lat: coords.latitude, lng: coords.longitude }),
      );
    clearInterval(timer);
    timer = setInterval(samplePosition, intervalMs);
    samplePosition();
    return true;
  },

  stop: async () => clearInterval(timer),
};
