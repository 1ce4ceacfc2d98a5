import { render, screen } from '@testing-library/react-native';

import { setIsOnline } from '../stores/connectivity';
import { createUserSummary } from '../test/factories';
import Avatar from './Avatar';

const onlineUser = createUserSummary({ online: true });

it('marks an online user', () => {
  render(<Avatar user={onlineUser} />);

  expect(screen.getByRole('img', { name: 'Online' })).toBeOnTheScreen();
});

it('marks nobody as online while the app is offline', () => {
  setIsOnline(false);

  render(<Avatar user={onlineUser} />);

  expect(screen.queryByRole('img', { name: 'Online' })).toBeNull();
});
