import type { Day } from '../utils/domain/dates';
import type { FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps<Day> {
  /** The last day on offer. */
  today(): Day;
  /** Receives what a form focuses to bring this field's error into view. */
  ref?(target: unknown): void;
}
