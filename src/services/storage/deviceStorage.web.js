// In a browser the default export is localStorage. createAsyncStorage would start an empty IndexedDB.
export { default as deviceStorage } from '@react-native-async-storage/async-storage';
