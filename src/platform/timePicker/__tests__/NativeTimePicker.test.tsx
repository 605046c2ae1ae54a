import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '../NativeTimePicker';

const getNativePicker = () => screen.UNSAFE_getByType(DateTimePicker);
const pickTime = (hour, minute) =>
  fireEvent(getNativePicker(), 'valueChange', {}, new Date(Date.UTC(2020, 0, 15, hour, minute)));

function renderPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeTimePicker title="Departure" initialTime="02:30" {...callbacks} />);
  return callbacks;
}

test.each(['ios', 'android'])('the %s picker opens on the initial time', (os) => {
  renderPicker(os);

  const { value, timeZoneName } = getNativePicker().props;

  expect([value.getUTCHours(), value.getUTCMinutes(), timeZoneName]).toEqual([2, 30, 'UTC']);
});

test('on iOS the time is confirmed by Done and not by the wheels', () => {
  const { onConfirm } = renderPicker('ios');

  pickTime(9, 0);
  pickTime(9, 5);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['09:05']]);
});

test('on Android the dialog confirms the time', () => {
  const { onConfirm } = renderPicker('android');

  pickTime(23, 45);

  expect(onConfirm).toHaveBeenCalledWith('23:45');
});

test('on Android dismissing the dialog cancels', () => {
  const { onCancel } = renderPicker('android');

  fireEvent(getNativePicker(), 'dismiss');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('on Android a re-render passes the same callbacks, so the dialog does not reopen', () => {
  renderPicker('android');
  const { onValueChange, onDismiss } = getNativePicker().props;

  screen.rerender(
    <NativeTimePicker
      title="Departure"
      initialTime="02:30"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(getNativePicker().props).toMatchObject({ onValueChange, onDismiss });
});
