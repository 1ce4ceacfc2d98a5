import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BUNDLE_FILE_NAME = Platform.select({
  ios: 'app:///main.jsbundle',
  android: 'app:///index.android.bundle',
});

/** A line of an error message can be parsed as a frame, so only positions are kept. Source maps restore names. */
function filterFrame({ lineno, colno }) {
  return { filename: BUNDLE_FILE_NAME, lineno, colno, in_app: true };
}

/** The exception's `value` is left out, because an error message can quote what a user typed. */
function filterException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames.map(filterFrame) },
  };
}

/** Builds the event from an allow-list, so that a field added by a later SDK version is never sent. */
function filterEvent({ event_id, timestamp, platform, level, release, environment, exception }) {
  if (!exception) return null;
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: exception.values.map(filterException) },
  };
}

/** Starts reporting JavaScript errors to the Sentry project at `dsn`. Without a DSN nothing is reported. */
export function startCrashReporter(dsn) {
  if (!dsn) return;
  init({
    dsn,
    release: `fairlead@${Constants.expoConfig?.version}`,
    // The native SDKs bypass `beforeSend`, and keep undelivered reports on disk instead of dropping them.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
      dedupeIntegration(),
    ],
    beforeSend: filterEvent,
  });
}

export default { captureError: (error) => captureException(error) };
