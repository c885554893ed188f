import type { Alarm } from '@fault-tracker/contract';

/** A sheet is open for as long as it is rendered. */
export interface AlarmSheetProps {
  alarm: Alarm;
  onClose: () => void;
}
