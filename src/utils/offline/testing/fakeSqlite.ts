// Import this before anything that imports expo-sqlite.
import { removeDatabases } from './nativeSqlite';

export { sqlite } from './nativeSqlite';

jest.mock(
  '../../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./nativeSqlite').ExpoSQLite,
);
// It would look for a development server.
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

afterAll(removeDatabases);
