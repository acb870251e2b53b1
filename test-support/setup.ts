// Hermes lacks these, so a test must fail wherever the app relies on Node's.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

process.env.EXPO_PUBLIC_API_URL = 'https://api.vikha.test';

globalThis.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));

// Without its native module, MMKV keeps its data in memory.
jest.mock('react-native-nitro-modules', () => ({}));
// As on a device, opening the same id twice gives the same data.
jest.mock('react-native-mmkv', () => {
  const { createMMKV } = jest.requireActual('react-native-mmkv');
  const instances = {};
  return { createMMKV: ({ id }) => (instances[id] ??= createMMKV({ id })) };
});
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@lodev09/react-native-true-sheet', () => jest.requireActual('@lodev09/react-native-true-sheet/mock'));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));

// FlashList renders nothing until it has measured itself and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
