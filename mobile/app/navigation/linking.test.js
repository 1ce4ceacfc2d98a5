import { findFocusedRoute } from '@react-navigation/native';

import { linking } from './linking';

const CONTRACT_ID = '0b9c6f1e-52a7-4d0e-9d55-6a1f3c2b7e10';

it('opens a screen with the parameters of its link', () => {
  const state = linking.getStateFromPath(`contract-detail?contractId=${CONTRACT_ID}`, linking.config);

  expect(findFocusedRoute(state)).toMatchObject({
    name: 'ContractDetail',
    params: { contractId: CONTRACT_ID },
  });
});

it.each(['..', '../account', '..%2Faccount%3F', 'a%23b', ''])('ignores a link whose id is "%s"', (id) => {
  expect(linking.getStateFromPath(`review-prompt?contractId=${id}`, linking.config)).toBeUndefined();
});

it('ignores a link to an unknown screen', () => {
  expect(linking.getStateFromPath('unknown-screen', linking.config)).toBeUndefined();
});
