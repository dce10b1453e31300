import { act, renderHook } from '@testing-library/react-native';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../models/time';
import { useNow } from './useNow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useNow', () => {
  it('advances while mounted', () => {
    const { result } = renderHook(useNow);

    act(() => jest.advanceTimersByTime(MS_PER_MINUTE));

    expect(result.current).toBe(Date.now());
  });

  it('is current on the first render after a period with no subscriber', () => {
    renderHook(useNow).unmount();
    jest.advanceTimersByTime(MS_PER_HOUR);

    const { result } = renderHook(useNow);

    expect(result.current).toBe(Date.now());
  });

  it('keeps advancing for one subscriber after another has unmounted', () => {
    const { result } = renderHook(useNow);
    renderHook(useNow).unmount();

    act(() => jest.advanceTimersByTime(MS_PER_MINUTE));

    expect(result.current).toBe(Date.now());
  });
});
