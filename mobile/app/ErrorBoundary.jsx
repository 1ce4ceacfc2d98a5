import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';

import CrashScreen from './CrashScreen';

/**
 * Replaces the app with `CrashScreen` after a render error, until the user returns from it.
 *
 * @extends {Component<{onError: (error: Error) => void, children: (hasRecovered: boolean) => React.ReactNode}>}
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    hideSplashScreen();
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children(this.state.hasRecovered);
    return <CrashScreen onReturn={() => this.setState({ hasError: false, hasRecovered: true })} />;
  }
}
