// Lets expo-sqlite's JavaScript load without React Native. Import this before the app.
export { sqlite } from '../../src/utils/offline/testing/fakeSqlite';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('../../node_modules/expo-sqlite/build/hooks', () => ({}));
