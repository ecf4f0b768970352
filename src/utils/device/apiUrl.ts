import { readApiSetting } from './apiSetting';

export function apiUrl(): string {
  return readApiSetting(__DEV__ ? 'debug' : 'release');
}
