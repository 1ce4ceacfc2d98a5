import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import adapters from './adapters';
import { startCrashReporter } from './adapters/crashReporter';
import App from './app/App';
import { resolveServerUrl } from './config/api';
import { setServerUrl } from './services/api/client';

startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
preventAutoHideAsync();
setServerUrl(resolveServerUrl());
registerRootComponent(() => <App adapters={adapters} />);
