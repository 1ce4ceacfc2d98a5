import { addEventListener, configure } from '@react-native-community/netinfo';

import network from './network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const healthUrl = 'https://fairlead.example.com/api/health';

it('probes the health route instead of a third-party host', () => {
  network.addChangeListener(jest.fn(), { healthUrl });

  expect(configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: healthUrl }));
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as hasNetwork=%s', (isConnected, expectedHasNetwork) => {
  const listener = jest.fn();
  addEventListener.mockImplementationOnce((handleChange) => handleChange({ isConnected }));

  network.addChangeListener(listener, { healthUrl });

  expect(listener).toHaveBeenCalledWith(expectedHasNetwork);
});
