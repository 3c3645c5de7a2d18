// The native halves of expo-sqlite, expo-secure-store, expo-crypto and NetInfo, as their Kotlin and Swift read. The libraries'
// own JavaScript runs on top of them, so import this file first.
import { createHash } from 'node:crypto';
import Database from 'better-sqlite3';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const KEYCHAIN_VALUE_BYTES = 2048;
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const connections = new Map();
const secrets = new Map();
let isConnected = true;

// Android binds a whole number as INTEGER. iOS binds every number as REAL, and so does better-sqlite3.
const bound = (value) => {
  if (typeof value === 'object' && value !== null) throw new Error('Unsupported parameter type');
  return Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;
};

class NativeDatabase {
  constructor(path) {
    // A path that is open already gets the same connection.
    if (!connections.has(path)) connections.set(path, new Database(':memory:'));
    this.connection = connections.get(path);
    phone.databaseOpenings += 1;
  }

  async initAsync() {}

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(statement, sql) {
    statement.prepared = this.connection.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_database, params) {
    const values = Object.values(params).map(bound);
    if (!this.prepared.reader) return { ...this.prepared.run(values), firstRowValues: [] };
    const [firstRowValues = [], ...others] = this.prepared.raw().all(values);
    this.otherRows = others;
    return { changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.otherRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    this.prepared = null;
  }
}

const mockSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};

const mockSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key) {
    if (phone.keychainFault) throw Object.assign(new Error('No value'), { code: phone.keychainFault });
    return secrets.get(key) ?? null;
  },
  deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    if (Buffer.byteLength(value) > KEYCHAIN_VALUE_BYTES) throw new Error('Too large for some keychains');
    if (keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) throw new Error('Would be backed up');
    secrets.set(key, value);
  },
};

const mockCrypto = {
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
};

jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () => mockCrypto);
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => mockSqlite);
jest.mock('../../node_modules/expo-secure-store/build/ExpoSecureStore', () => mockSecureStore);
// It would look for Metro.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

// iOS doesn't say whether the internet is reachable, which is when NetInfo would probe a public host.
const networkState = () => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...(Platform.OS === 'android' && { isInternetReachable: isConnected }),
});

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => networkState(),
});

export const phone = {
  databaseOpenings: 0,
  keychainFault: null,
  isConnected: () => isConnected,

  setAirplaneMode(on) {
    isConnected = !on;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
  },
};
