import { act, renderHook } from '@testing-library/react-native';
import { contains } from '@urjapath/domain/geo';
import { Provider } from 'react-redux';
import { store } from '@/store';
import { mapMigrations } from '@/store/map';
import { useMapCamera } from './use-map-camera';

jest.useFakeTimers();

const delhi = { lat: 28.6, lng: 77.2 };
const mumbai = { lat: 19.07, lng: 72.87 };
const wrapper = ({ children }: any) => <Provider store={store}>{children}</Provider>;

test('there is a viewport around the driver before the map view reports one', () => {
  const { result } = renderHook(() => useMapCamera(delhi), { wrapper });
  expect(contains(result.current.viewport.bounds, delhi)).toBe(true);
});

test('the viewport follows a search when the map view never loads', () => {
  const { result } = renderHook(() => useMapCamera(delhi), { wrapper });
  act(() => result.current.moveTo({ centre: mumbai, zoom: 12 }));
  expect(result.current.viewport.centre).toEqual(mumbai);
});

test('the migration drops a view that was stored at latitude 0, and keeps any other', () => {
  const migrateView = (centre: object) =>
    mapMigrations[2]({ lastView: { centre } } as any).lastView;
  expect(migrateView({ lat: 0, lng: 77.2 })).toBeNull();
  expect(migrateView(delhi)).toEqual({ centre: delhi });
});
