import { ApiError } from '../../api/ApiError';
import { SyncScheduler } from '../SyncScheduler';

const SUCCESS = { pushError: null, pullError: null };
const FAILURE = { pushError: ApiError.fromNetworkFailure('offline'), pullError: null };

async function startScheduler(result) {
  const runCycle = jest.fn(async () => result);
  const socket = { ensureConnected: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(() => socket);
  const scheduler = new SyncScheduler(runCycle, openSocket);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, runCycle, socket, sendSignal: openSocket.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('syncs on a socket signal', async () => {
  const { runCycle, sendSignal } = await startScheduler(SUCCESS);

  sendSignal();

  expect(runCycle).toHaveBeenCalledTimes(2);
});

test('syncs each minute without a signal', async () => {
  const { runCycle } = await startScheduler(SUCCESS);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(runCycle).toHaveBeenCalledTimes(3);
});

test('doubles the retry delay up to 30 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await startScheduler(FAILURE);

  const delays = [];
  while (delays.length < 7) {
    const startedAt = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startedAt) / 1000);
  }

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('reconnects the socket once the server answers', async () => {
  const { socket } = await startScheduler(SUCCESS);

  expect(socket.ensureConnected).toHaveBeenCalled();
});

test('stop closes the socket', async () => {
  const { scheduler, socket } = await startScheduler(FAILURE);

  scheduler.stop();

  expect(socket.close).toHaveBeenCalled();
});

test('stop cancels the retry', async () => {
  const { scheduler, runCycle } = await startScheduler(FAILURE);

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runCycle).toHaveBeenCalledTimes(1);
});
