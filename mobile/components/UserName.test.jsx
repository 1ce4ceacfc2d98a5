import { render, screen } from '@testing-library/react-native';

import UserName from './UserName';

it.each([1, 2])('announces the verified mark with numberOfLines=%i', (numberOfLines) => {
  render(<UserName user={{ name: 'Maya Lindqvist', verified: true }} numberOfLines={numberOfLines} />);

  expect(screen.getByLabelText('Maya Lindqvist, Verified')).toBeOnTheScreen();
});

it('announces no mark for an unverified user', () => {
  render(<UserName user={{ name: 'Maya Lindqvist', verified: false }} />);

  expect(screen.queryByLabelText(/Verified/)).toBeNull();
});
