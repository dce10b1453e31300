import BackgroundFetch from 'react-native-background-fetch';
import { buildNativeError } from '../../../test/support/nativePlatform';
import { nativeBackgroundFetch, registerHeadlessTask } from './nativeBackgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'react-native-background-fetch';
const library = jest.mocked(BackgroundFetch);

async function scheduleTask(task: () => Promise<void>) {
  await nativeBackgroundFetch.scheduleTask(task);
  const [config, onEvent, onTimeout] = library.configure.mock.lastCall ?? [];
  return { config, onEvent, onTimeout };
}

async function runHeadlessTask(task: () => Promise<void>, timeout: boolean) {
  registerHeadlessTask(task);
  await library.registerHeadlessTask.mock.lastCall?.[0]({ taskId: TASK_ID, timeout });
}

afterEach(() => jest.resetAllMocks());

it('keeps fetching on Android after the app is closed or the phone restarts', async () => {
  const { config } = await scheduleTask(jest.fn());

  expect(config).toMatchObject({ stopOnTerminate: false, enableHeadless: true, startOnBoot: true });
});

it('resolves when background refresh is disabled', async () => {
  library.configure.mockRejectedValue(buildNativeError('configure'));

  await expect(nativeBackgroundFetch.scheduleTask(jest.fn())).resolves.toBeUndefined();
});

it('finishes only after the task has completed', async () => {
  const steps: string[] = [];
  library.finish.mockImplementation((taskId) => steps.push(`finish ${taskId}`));
  const { onEvent } = await scheduleTask(async () => {
    await new Promise(setImmediate);
    steps.push('task');
  });

  await onEvent?.(TASK_ID);

  expect(steps).toEqual(['task', `finish ${TASK_ID}`]);
});

it('finishes when the task rejects', async () => {
  const { onEvent } = await scheduleTask(() => Promise.reject(new Error('Network Error')));

  await onEvent?.(TASK_ID);

  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});

it('finishes on a timeout', async () => {
  const { onTimeout } = await scheduleTask(jest.fn());

  onTimeout?.(TASK_ID);

  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});

it('runs the headless task and finishes', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, false);

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});

it('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, true);

  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});
