import type { Day } from '../utils/domain/dates';
import type { FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps<Day> {
  latest: Day;
}
