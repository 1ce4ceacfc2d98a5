import '../locales';

import { useUserId } from '../stores/session';
import DeviceProviders from './DeviceProviders';
import ErrorBoundary from './ErrorBoundary';
import SessionRoot from './session/SessionRoot';
import { useStartup } from './useStartup';

/** @param {{adapters: typeof import('../adapters').default}} props */
export default function App({ adapters }) {
  const isReady = useStartup(adapters);
  const userId = useUserId();
  if (!isReady) return null;

  return (
    <DeviceProviders adapters={adapters}>
      <ErrorBoundary onError={adapters.crashReporter.captureError}>
        {(hasRecovered) => <SessionRoot key={userId} ignoresLaunchLink={hasRecovered} />}
      </ErrorBoundary>
    </DeviceProviders>
  );
}
