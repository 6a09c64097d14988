import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DatePickerProps } from '@/adapters/date_picker';
import { AndroidDatePicker } from '@/adapters/expo/android_date_picker';
import { IosDatePicker } from '@/adapters/expo/ios_date_picker';
import { getPickerDates } from '@/adapters/expo/picker_values';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function buildProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    mode: 'date',
    value: '2027-01-11',
    title: 'Date given',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    locale: 'en',
    isDark: false,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

it('includes the whole of the minimum and maximum days', () => {
  expect(
    getPickerDates(buildProps({ minimum: '2027-01-11', maximum: '2027-01-11' })),
  ).toMatchObject({
    minimumDate: new Date(2027, 0, 11),
    maximumDate: new Date(2027, 0, 11, 23, 59, 59, 999),
  });
});

describe('iOS', () => {
  function renderPicker(overrides?: Partial<DatePickerProps>) {
    const props = buildProps(overrides);
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosDatePicker {...props} />
      </SafeAreaInsetsContext>,
    );
    return props;
  }

  it('confirms the local calendar date on the wheels', async () => {
    const { onConfirm } = renderPicker();

    fireEvent(
      screen.UNSAFE_getByProps({ display: 'spinner' }),
      'valueChange',
      CHANGE_EVENT,
      new Date(1984, 1, 29, 23, 30),
    );
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('1984-02-29');
  });

  it('confirms the maximum when the initial value lies beyond it', async () => {
    const { onConfirm } = renderPicker({ maximum: '2026-12-31' });

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
  });
});

describe('Android', () => {
  const dialog = jest.mocked(DateTimePickerAndroid);

  it('confirms a time as HH:mm', () => {
    const props = buildProps({ mode: 'time', value: '09:00' });
    render(<AndroidDatePicker {...props} />);

    dialog.open.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2001, 0, 10, 14, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('14:05');
  });

  it('keeps the selection when the parent renders again', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when unmounted', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});
