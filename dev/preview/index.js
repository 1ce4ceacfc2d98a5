import './nativeDefaults.css';

import { registerRootComponent } from 'expo';
import App from 'fairlead-mobile/app/App';
import { setServerUrl } from 'fairlead-mobile/services/api/client';

import fakes from './fakes';
import { trackFontScale } from './fakes/fontScale';
import { emulateFileParts } from './fakes/formData';

setServerUrl(process.env.EXPO_PUBLIC_API_URL || window.location.origin);
trackFontScale();
emulateFileParts();
registerRootComponent(() => <App adapters={fakes} />);
