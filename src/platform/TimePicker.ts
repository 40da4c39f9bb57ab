/** @file The system's time picker. It is open while mounted, either inline or as a dialog. */

export type TimePickerProps = {
  minuteOfDay: number;
  languageTag: string;
  uses24HourClock: boolean;
  onChange: (minuteOfDay: number) => void;
  /** Called when a dialog closes. */
  onClose: () => void;
};
