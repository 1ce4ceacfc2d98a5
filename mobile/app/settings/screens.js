import DeleteAccountScreen from './DeleteAccountScreen';
import DevicesScreen from './DevicesScreen';
import HelpScreen from './HelpScreen';
import SettingsScreen from './SettingsScreen';
import SignInAddressScreen from './SignInAddressScreen';

export default {
  Settings: SettingsScreen,
  SignInAddress: SignInAddressScreen,
  Devices: DevicesScreen,
  Help: HelpScreen,
  DeleteAccount: DeleteAccountScreen,
};
