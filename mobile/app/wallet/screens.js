import PayoutAccountScreen from './PayoutAccountScreen';
import WalletEntriesScreen from './WalletEntriesScreen';
import WalletScreen from './WalletScreen';

export default {
  Wallet: WalletScreen,
  WalletEntries: WalletEntriesScreen,
  PayoutAccount: PayoutAccountScreen,
};
