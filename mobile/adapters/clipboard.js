import { setStringAsync } from 'expo-clipboard';

export default { copyText: (text) => setStringAsync(text) };
