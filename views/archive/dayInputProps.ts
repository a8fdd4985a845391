export interface DayInputProps {
  label: string;
  /** Such as "2027-01-06", or undefined for any day. */
  day: string | undefined;
  onChange: (day: string | undefined) => void;
}
