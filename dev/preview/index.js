import { registerRootComponent } from 'expo';
import App from 'fairlead-mobile/app/App';
import { setServerUrl } from 'fairlead-mobile/services/api/client';

import fakes from './fakes';

setServerUrl(process.env.EXPO_PUBLIC_API_URL || window.location.origin);
registerRootComponent(() => <App adapters={fakes} />);
