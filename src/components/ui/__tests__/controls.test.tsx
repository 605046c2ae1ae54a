import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, Modal } from 'react-native';

import { Button, DetailRow, Sheet, Stepper, SwitchRow, Text, TextField, UiProvider } from '..';
import { applyLanguage } from '../../../i18n/i18n';
import { CrashScreen } from '../CrashScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('an overline keeps the dot of the Turkish "i" in upper case', () => {
  applyLanguage('tr');

  render(<Text variant="overline">Terminal</Text>);

  expect(screen.getByText('Termİnal')).toHaveStyle({ textTransform: 'uppercase' });
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Pay" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('the error of a field is shown and announced', async () => {
  render(<TextField label="Title" value="" error="Enter a title" />);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a title/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
});

test('a stepper at its maximum can only decrease', () => {
  render(<Stepper label="Passengers" value={4} min={1} max={4} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Passengers' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decrease Passengers' })).toBeEnabled();
});

test('pressing a switch row inverts its value', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Waitlisted" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Waitlisted', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a copyable row copies its value and confirms it', async () => {
  render(<DetailRow label="Reference" value="X7K2QP" isCopyable />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Copy Reference, X7K2QP' }));

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('X7K2QP');
});

test.each([
  [true, 1],
  [false, 0],
])('with isDismissible %s, the back button closes a sheet %i times', (isDismissible, callCount) => {
  const onClose = jest.fn();
  render(<Sheet isVisible title="Payment" isDismissible={isDismissible} onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(callCount);
});

test('the crash screen renders the app again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Your trips</Text>;
  }
  render(
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Your trips')).toBeOnTheScreen();
});
