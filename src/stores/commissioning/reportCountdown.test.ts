import { waitForReport, type ReportStatus } from './reportCountdown';

const SUSPENSION_MS = 120_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('polls again when an answer is delivered after the app was suspended', async () => {
  const getReportStatus = jest
    .fn<Promise<ReportStatus>, []>()
    .mockResolvedValueOnce('pending')
    .mockImplementationOnce(async () => {
      jest.setSystemTime(Date.now() + SUSPENSION_MS);
      return 'pending';
    })
    .mockResolvedValue('reported');

  const hasReported = waitForReport(getReportStatus, jest.fn(), new AbortController().signal);
  await jest.runAllTimersAsync();

  expect(await hasReported).toBe(true);
});
