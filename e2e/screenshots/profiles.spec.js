import { captureScreen, getSeededUser, test } from '../support';
import { chooseFile, createButtonSteps, pressButton } from '../support/controls';
import { createHiddenUser } from '../support/users';

function capturePublicProfile(steps) {
  return captureScreen({
    user: 'tom',
    path: () => `/public-profile?userId=${getSeededUser('sipho').id}`,
    steps,
  });
}

function captureEditor(steps) {
  return captureScreen({ user: 'maya', path: '/edit-profile', states: false, steps });
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('profile', captureScreen({ user: 'maya', path: '/profile' }));
test('public-profile', capturePublicProfile());
test('public-profile-dates', capturePublicProfile(createButtonSteps('Show dates')));
test(
  'public-profile-about',
  capturePublicProfile((page) => scrollToHeading(page, 'About')),
);
test(
  'public-profile-new',
  captureScreen({
    user: 'tom',
    path: async () => `/public-profile?userId=${(await createHiddenUser({ name: 'Noa Keller' })).id}`,
    states: false,
  }),
);
test('edit-profile', captureEditor());
test(
  'edit-profile-photo',
  captureScreen({
    user: createHiddenUser,
    path: '/edit-profile',
    steps: (page) => chooseFile(page, 'Add a photo'),
  }),
);
test(
  'edit-profile-vessels',
  captureEditor((page) => page.getByText(/^Work from before Fairlead/).scrollIntoViewIfNeeded()),
);
test(
  'edit-profile-name-change',
  captureEditor(async (page) => {
    await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Berg');
    await pressButton(page, 'Save');
  }),
);
test('role-picker', captureEditor(createButtonSteps('Add to Roles')));
test('port-picker', captureEditor(createButtonSteps(/^Home port/)));
test('earlier-vessel', captureEditor(createButtonSteps(/^M\/Y Solvind/)));
test('availability', captureScreen({ user: 'maya', path: '/edit-profile?tab=availability' }));
