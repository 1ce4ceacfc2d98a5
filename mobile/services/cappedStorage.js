import AsyncStorage from '@react-native-async-storage/async-storage';

function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}

/**
 * Wraps the AsyncStorage keys that start with `prefix`, and evicts the least recently written ones.
 * Call `entries` once before writing, so that values from earlier runs count toward the limit.
 *
 * @param {object} options
 * @param {string} options.prefix
 * @param {number} options.maxTotalBytes
 * @param {number} options.maxValueBytes A larger value is not stored.
 * @param {string[]} [options.pinnedKeys] Keys that are never evicted.
 */
export function createCappedStorage({ prefix, maxTotalBytes, maxValueBytes, pinnedKeys = [] }) {
  // A Map iterates in insertion order, so the least recently written key comes first.
  const byteLengthByKey = new Map();

  function removeItem(key) {
    byteLengthByKey.delete(key);
    return AsyncStorage.removeItem(key);
  }

  function getKeysToEvict() {
    const keys = [];
    let totalBytes = [...byteLengthByKey.values()].reduce((sum, byteLength) => sum + byteLength, 0);
    for (const [key, byteLength] of byteLengthByKey) {
      if (totalBytes > maxTotalBytes && !pinnedKeys.includes(key)) {
        keys.push(key);
        totalBytes -= byteLength;
      }
    }
    return keys;
  }

  function setItem(key, value) {
    const byteLength = getByteLength(value);
    if (byteLength > maxValueBytes) return removeItem(key);

    byteLengthByKey.delete(key);
    byteLengthByKey.set(key, byteLength);
    return Promise.all([...getKeysToEvict().map(removeItem), AsyncStorage.setItem(key, value)]);
  }

  async function loadEntries() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await AsyncStorage.multiGet(keys);
    entries.forEach(([key, value]) => byteLengthByKey.set(key, getByteLength(value)));
    return entries;
  }

  return { getItem: (key) => AsyncStorage.getItem(key), setItem, removeItem, entries: loadEntries };
}
