import { Refusal } from '@urjapath/domain/errors';
import { startPositionSharing } from './crew-position';
import { updateOwnDoc } from './documents';

const mockTracker = { start: jest.fn().mockResolvedValue(true), stop: jest.fn() };
jest.mock('./backend', () => ({ backend: () => ({ adapters: { locationTracker: mockTracker } }) }));
jest.mock('./documents', () => ({ updateOwnDoc: jest.fn() }));

const position = { lat: 12.97, lng: 77.59 };
let stopSharing: () => void;

function reportPosition(): Promise<void> {
  const [, onPosition] = mockTracker.start.mock.lastCall;
  return onPosition(position);
}

beforeEach(() => {
  jest.clearAllMocks();
  stopSharing = startPositionSharing('crew-1');
});

test('a burst of positions causes one write, to the crew member’s own document', async () => {
  await Promise.all([reportPosition(), reportPosition()]);
  expect(jest.mocked(updateOwnDoc).mock.calls).toEqual([
    ['crewPositions/crew-1', { ...position, at: expect.any(Number) }],
  ]);
});

test('the returned function stops the tracker', () => {
  stopSharing();
  expect(mockTracker.stop).toHaveBeenCalled();
});

test('a write denied by the rules stops the tracker', async () => {
  jest.mocked(updateOwnDoc).mockRejectedValueOnce(new Refusal('forbidden'));
  await reportPosition();
  expect(mockTracker.stop).toHaveBeenCalled();
});

test('a write that fails offline leaves the tracker running', async () => {
  jest.mocked(updateOwnDoc).mockRejectedValueOnce(new Refusal('offline'));
  await reportPosition();
  expect(mockTracker.stop).not.toHaveBeenCalled();
});
