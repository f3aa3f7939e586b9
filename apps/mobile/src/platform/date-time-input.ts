/** Values are readings of a clock, `YYYY-MM-DD` or `HH:MM`, so that the phone's own time zone plays no part. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
}
