import { ApiError } from './api/api-error';
import { computeRetryDelayMs, RetryingTask } from './retrying-task';

function createTask() {
  const controller = new AbortController();
  const work = jest.fn(async () => undefined);
  return { controller, work, task: new RetryingTask(work, controller.signal) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('doubles the delay up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([1, 2, 3, 7, 2000].map(computeRetryDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('retries until the work succeeds', async () => {
  const { task, work } = createTask();
  work.mockRejectedValueOnce(new Error('offline')).mockRejectedValueOnce(new Error('offline'));

  await task.requestRun();
  expect(work).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(3);
});

test('answers all requests made during a run with one more run after it', async () => {
  const { task, work } = createTask();
  work.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  void task.requestRun();
  await jest.advanceTimersByTimeAsync(10);

  void task.requestRun();
  void task.requestRun();
  await jest.advanceTimersByTimeAsync(10);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(2);
});

test('skips the backoff on request', async () => {
  const { task, work } = createTask();
  work.mockRejectedValueOnce(new Error('offline'));
  await task.requestRun();

  await task.requestRun();

  expect(work).toHaveBeenCalledTimes(2);
});

test('waits for Retry-After even on request', async () => {
  const { task, work } = createTask();
  work.mockRejectedValueOnce(new ApiError('rate limit exceeded', null, 30));
  await task.requestRun();

  await task.requestRun();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(work).toHaveBeenCalledTimes(2);
});

test('runs no more once its signal aborts', async () => {
  const { task, work, controller } = createTask();
  work.mockRejectedValue(new Error('offline'));
  await task.requestRun();

  controller.abort();
  await task.requestRun();
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(1);
});
