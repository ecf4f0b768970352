import { type Day, localDay } from '../utils/domain/dates';
import type { Thunk } from './store';

export function readToday(): Thunk<Day> {
  return (_dispatch, _, { network }) => localDay(network.clock.now());
}
