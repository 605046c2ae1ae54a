import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useModalAutoFocus } from '../useModalAutoFocus';

function renderAutoFocus(os) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', os);
  const { ref, autoFocus } = renderHook(useModalAutoFocus).result.current;
  ref.current = { focus: jest.fn() };
  jest.runAllTimers();
  return { autoFocus, focusCount: ref.current.focus.mock.calls.length };
}

test('on iOS the input focuses itself', () => {
  expect(renderAutoFocus('ios')).toEqual({ autoFocus: true, focusCount: 0 });
});

test('on Android the input is focused after the modal has opened', () => {
  expect(renderAutoFocus('android')).toEqual({ autoFocus: false, focusCount: 1 });
});
