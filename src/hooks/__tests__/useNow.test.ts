import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../domain/time';
import { useNow, useToday } from '../useNow';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 4, 14, 23, 57, 30) });
});

test('ticks at the start of each minute', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe(new Date(2027, 4, 14, 23, 58).getTime());
});

test('changes the date at midnight', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(3 * MINUTE_MS));

  expect(result.current).toBe('2027-05-15');
});

test('does not re-render for a tick that leaves the date unchanged', () => {
  const useTrackedToday = jest.fn(useToday);
  renderHook(useTrackedToday);

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(useTrackedToday).toHaveBeenCalledTimes(1);
});

test('catches up when the app resumes', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(useToday);
  const [, onAppStateChange] = addEventListener.mock.lastCall;

  jest.setSystemTime(new Date(2027, 4, 20, 8));
  act(() => onAppStateChange('active'));

  expect(result.current).toBe('2027-05-20');
});
