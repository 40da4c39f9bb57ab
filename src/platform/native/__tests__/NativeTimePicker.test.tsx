import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeTimePicker } from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const SELECTED_DATE = new Date('2020-01-15T21:45:00Z');

function createProps() {
  return {
    minuteOfDay: 450,
    languageTag: 'es-MX',
    uses24HourClock: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

it('passes minuteOfDay as a time in UTC', async () => {
  await render(<NativeTimePicker {...createProps()} />);

  expect(getPickerProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2020-01-15T07:30:00Z'),
  });
});

it('reports a selection to the latest onChange as a minute of the day', async () => {
  const props = createProps();
  await render(<NativeTimePicker {...createProps()} />);
  await screen.rerender(<NativeTimePicker {...props} />);

  getPickerProps().onValueChange({}, SELECTED_DATE);

  expect(props.onChange).toHaveBeenCalledWith(1305);
});

it('closes after a selection only on Android', async () => {
  const props = createProps();
  await render(<NativeTimePicker {...props} />);

  getPickerProps().onValueChange({}, SELECTED_DATE);

  expect(props.onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it('closes when it is dismissed', async () => {
  const props = createProps();
  await render(<NativeTimePicker {...props} />);

  getPickerProps().onDismiss();

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('keeps its props across renders, because a change resets the Android dialog', async () => {
  await render(<NativeTimePicker {...createProps()} />);
  const expectedProps = getPickerProps();

  await screen.rerender(<NativeTimePicker {...createProps()} />);

  expect(getPickerProps()).toEqual(expectedProps);
});
