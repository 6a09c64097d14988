/** Props of the modal picker, which is open while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `YYYY-MM-DD`, inclusive; date mode only. */
  minimum?: string;
  maximum?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 tag. Android's dialog follows the system language instead. */
  locale: string;
  isDark: boolean;
  /** Receives the same format as `value`. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
