import { screen, userEvent } from '@testing-library/react-native';

import { useUserId } from '../../stores/session';
import { renderScreen } from '../../test';
import ModerationMenu from './ModerationMenu';

async function chooseAction(name) {
  const rendered = await renderScreen(
    () => <ModerationMenu targetType="post" targetId="post-1" author={{ id: 'hugo', name: 'Hugo' }} />,
    { routes: { 'PUT /blocks/hugo': null } },
  );
  await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
  await userEvent.press(await screen.findByRole('button', { name }));
  return rendered;
}

function OwnPostMenu() {
  return <ModerationMenu targetType="post" targetId="post-1" author={{ id: useUserId(), name: 'Maya' }} />;
}

describe('ModerationMenu', () => {
  it('opens the Report screen for its target', async () => {
    const { onNavigate } = await chooseAction(/Report post/);

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'post', targetId: 'post-1' });
  });

  it('blocks the author after confirmation', async () => {
    const { api } = await chooseAction(/Block Hugo/);

    await userEvent.press(await screen.findByRole('button', { name: 'Block' }));

    await screen.findByText('Hugo is blocked.');
    expect(api.getRequests('PUT /blocks/hugo')).toHaveLength(1);
  });

  it('sends no request when the block is cancelled', async () => {
    const { api } = await chooseAction(/Block Hugo/);

    await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(api.getRequests('PUT /blocks/hugo')).toHaveLength(0);
  });

  it("is absent from the viewer's own content", async () => {
    await renderScreen(OwnPostMenu);

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });
});
