import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import Text from '../components/Text';
import { setIsOnline } from '../stores/connectivity';
import ErrorBoundary from './ErrorBoundary';

const renderError = new TypeError('job.title is undefined');

function FaultyScreen() {
  throw renderError;
}

function renderCrash() {
  const onError = jest.fn();
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary onError={onError}>
      {(hasRecovered) => (hasRecovered ? <Text>Home</Text> : <FaultyScreen />)}
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  return onError;
}

async function returnToApp() {
  fireEvent.press(screen.getByText('Back to Fairlead'));
  await screen.findByText('Home');
}

beforeEach(() =>
  AsyncStorage.multiSet([
    ['cache.user-a-["feed"]', '{}'],
    ['user.outbox', '{}'],
  ]),
);

it('reports a render error', () => {
  expect(renderCrash()).toHaveBeenCalledWith(renderError);
});

it('returns to the app without the stored responses, but with the outbox', async () => {
  renderCrash();

  await returnToApp();

  expect(await AsyncStorage.getAllKeys()).toEqual(['user.outbox']);
});

it('keeps the stored responses while offline', async () => {
  setIsOnline(false);
  renderCrash();

  await returnToApp();

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});
