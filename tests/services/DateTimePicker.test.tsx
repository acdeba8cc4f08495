import { render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { DateTimePicker } from '../../src/services/device/DateTimePicker';
import { setLanguage } from '../support/language';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

function renderPicker(mode: 'date' | 'time', value: string) {
  const onConfirm = jest.fn();
  const props = { mode, value, onConfirm, onCancel: jest.fn() };
  render(<DateTimePicker isVisible label="Start" {...props} />);
  return { onConfirm, modalProps: screen.UNSAFE_getByType(DateTimePickerModal).props };
}

beforeAll(() => setLanguage('en'));

test.each([
  ['date', '2027-01-01'],
  ['date', '2018-11-04'],
  ['time', '00:00'],
  ['time', '23:59'],
] as const)('confirming the initial %s returns %s', (mode, value) => {
  const { onConfirm, modalProps } = renderPicker(mode, value);

  modalProps.onConfirm(modalProps.date);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test("a picked date is read in the phone's time zone", () => {
  const { onConfirm, modalProps } = renderPicker('date', '2027-01-01');

  modalProps.onConfirm(new Date(2027, 2, 5, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-05');
});

test('English uses a 24-hour clock on both platforms', () => {
  expect(renderPicker('time', '14:00').modalProps).toMatchObject({
    is24Hour: true,
    locale: 'en-GB',
  });
});
