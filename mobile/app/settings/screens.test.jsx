import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueMessage } from '../../stores/outbox';
import { createErrorResponse, renderScreen } from '../../test';
import screens from './screens';

const CONFIG = {
  signInChannels: ['email'],
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};
const ROUTES = { 'GET /config': CONFIG, 'GET /account/settings': { emailNotices: true } };

async function renderSettings() {
  const result = await renderScreen(screens.Settings, { routes: ROUTES });
  await screen.findByText('support@example.com');
  return result;
}

describe('Settings', () => {
  it('does not offer a phone number when the server cannot send texts', async () => {
    await renderSettings();

    expect(screen.queryByText('Add a phone number')).toBeNull();
  });

  it("opens the terms at the server's address", async () => {
    const { adapters } = await renderSettings();

    fireEvent.press(screen.getByText('Terms of use'));

    expect(adapters.links.openUrl).toHaveBeenCalledWith('https://example.com/terms');
  });

  it('shows no notices switch while its value is unknown', async () => {
    const failure = createErrorResponse('forbidden', { status: 403 });
    await renderScreen(screens.Settings, { routes: { ...ROUTES, 'GET /account/settings': failure } });

    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('warns before a sign-out that would lose queued messages', async () => {
    await renderSettings();
    act(() => enqueueMessage({ recipientId: 'user-tom', body: 'On my way' }));

    fireEvent.press(screen.getByText('Sign out'));

    expect(screen.getByText(/^1 message hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('shares the export as an authorized download', async () => {
    const { adapters } = await renderSettings();

    fireEvent.press(screen.getByText('Export my data'));

    await waitFor(() => expect(adapters.sharing.shareDownload).toHaveBeenCalled());
    expect(adapters.sharing.shareDownload.mock.lastCall[0]).toMatchObject({
      url: 'https://fairlead.example.com/api/account/export',
      headers: { Authorization: 'Bearer token-user-maya' },
    });
  });
});

describe('Help', () => {
  it('finds an article by a word of its answer while offline', async () => {
    const { adapters } = await renderScreen(screens.Help, { routes: ROUTES });
    act(() => adapters.network.emitChange(false));

    fireEvent.changeText(screen.getByPlaceholderText('Search help'), "SEAMAN'S book");

    expect(screen.getByText('How do I get verified?')).toBeOnTheScreen();
    expect(screen.queryByText('When do I get paid?')).toBeNull();
  });
});

describe('SignInAddress', () => {
  async function requestEmailChange(saveAddress) {
    const result = await renderScreen(screens.SignInAddress, {
      params: { channel: 'email' },
      routes: {
        'POST /auth/codes': ({ body }) => ({ recipient: body.recipient, resendAt: '2027-01-01T00:00:00Z' }),
        'PUT /account/sign-in-address': saveAddress,
      },
    });
    fireEvent.changeText(screen.getByLabelText('Email address'), 'new@example.com');
    fireEvent.press(screen.getByText('Send code'));
    return result;
  }

  async function submitCode(recipient, code) {
    await screen.findByText(`we sent to ${recipient}`, { exact: false });
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  }

  it('explains that a verified address belongs to another account', async () => {
    await requestEmailChange(createErrorResponse('recipient_taken'));

    await submitCode('new@example.com', '004217');

    expect(await screen.findByText('This already signs in to another Fairlead account.')).toBeOnTheScreen();
  });

  it('takes a second code from the current address when the server asks for it', async () => {
    const { api } = await requestEmailChange(({ body }) =>
      body.currentCode ? null : createErrorResponse('current_code_required'),
    );

    await submitCode('new@example.com', '004217');
    await submitCode('maya@example.com', '880001');

    await screen.findByText('Email address saved.');
    expect(api.getRequests('PUT /account/sign-in-address').at(-1).body).toEqual({
      channel: 'email',
      recipient: 'new@example.com',
      code: '004217',
      currentCode: '880001',
    });
  });
});

describe('DeleteAccount', () => {
  it('gives the reason and disables deletion while money is in escrow', async () => {
    await renderScreen(screens.DeleteAccount, {
      routes: { 'GET /account/deletion-status': { unsettledContractCount: 2 } },
    });

    expect(await screen.findByText(/2 contracts still have money in escrow/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
