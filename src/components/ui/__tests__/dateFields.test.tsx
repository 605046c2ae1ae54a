import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { applyLanguage } from '../../../i18n/i18n';
import { pressButton } from '../../../testing/interactions';
import { DateField } from '../DateField';
import { DateRangeField } from '../DateRangeField';

const pressDay = (date) => fireEvent.press(screen.getByTestId(`calendar-day-${date}`));

async function openField(Field, props = {}) {
  const onChange = jest.fn();
  render(
    <Field label="When" value={null} initialDate="2027-05-10" onChange={onChange} {...props} />,
  );
  await pressButton(/^When/);
  return onChange;
}

const listWeekdays = (pattern) =>
  screen.getAllByText(pattern, { includeHiddenElements: true }).map(({ children }) => children[0]);

describe('DateField', () => {
  test('reports a day of the next month', async () => {
    const onChange = await openField(DateField);

    await pressButton('Next month');
    pressDay('2027-06-03');

    expect(onChange).toHaveBeenCalledWith('2027-06-03');
  });

  test('opens on the month of its value, and names the selected day', async () => {
    await openField(DateField, { value: '2028-02-29' });

    expect(screen.getByRole('button', { name: /29 February 2028, selected/ })).toBeOnTheScreen();
  });

  test('disables the days before minDate', async () => {
    await openField(DateField, { minDate: '2027-05-10' });

    expect(screen.getByTestId('calendar-day-2027-05-09')).toBeDisabled();
    expect(screen.getByTestId('calendar-day-2027-05-10')).toBeEnabled();
  });

  test('names the month and weekdays in the language of the app', async () => {
    applyLanguage('de');

    await openField(DateField);

    expect(screen.getByText('Mai 2027')).toBeOnTheScreen();
    expect(listWeekdays(/^(Mo|So)$/)).toEqual(['Mo', 'So']);
  });

  test('starts the week on Sunday if the device does', async () => {
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

    await openField(DateField);

    expect(listWeekdays(/^(Mon|Sun)$/)).toEqual(['Sun', 'Mon']);
  });
});

describe('DateRangeField', () => {
  test('reports the range after the second day', async () => {
    const onChange = await openField(DateRangeField);

    ['2027-05-10', '2027-05-14'].forEach(pressDay);

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-05-10', endDate: '2027-05-14' }]]);
  });

  test('an earlier second day becomes the start', async () => {
    const onChange = await openField(DateRangeField);

    ['2027-05-10', '2027-05-08', '2027-05-09'].forEach(pressDay);

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-05-08', endDate: '2027-05-09' }]]);
  });
});
