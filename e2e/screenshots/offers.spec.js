import { captureScreen, test } from '../support';
import { createHiddenCrew, createHiddenEmployer, findContract } from '../support/contracts';
import { createButtonSteps } from '../support/controls';

/** Returns a `path` function that opens the composer from the user's newest seeded contract in `state`. */
function getComposerPath(state, buildQuery) {
  return async (user) => `/offer-composer?${buildQuery(await findContract(user, state))}`;
}

async function getPathWithoutJobs() {
  return `/offer-composer?userId=${(await createHiddenCrew()).id}`;
}

async function sendInvalidOffer(page) {
  const rateInput = page.getByRole('textbox', { name: 'Day rate' });
  await rateInput.fill('$180');
  await page.getByRole('textbox', { name: 'Work' }).fill('Deck daywork');
  await page.getByRole('button', { name: 'Send offer' }).click();
  await page.getByText(/another currency/).scrollIntoViewIfNeeded();
}

const getNewOfferPath = getComposerPath('accepted', ({ otherParty }) => `userId=${otherParty.id}`);

test('offer-composer', captureScreen({ user: 'tom', path: getNewOfferPath }));
test(
  'offer-composer-jobs',
  captureScreen({
    user: 'tom',
    path: getNewOfferPath,
    steps: createButtonSteps(/^Job/),
  }),
);
test(
  'offer-composer-other-work',
  captureScreen({ user: createHiddenEmployer, path: getPathWithoutJobs, states: false }),
);
test(
  'offer-composer-errors',
  captureScreen({ user: createHiddenEmployer, path: getPathWithoutJobs, steps: sendInvalidOffer }),
);
test(
  'offer-composer-counter',
  captureScreen({
    user: 'maya',
    path: getComposerPath('countered', ({ id }) => `counterContractId=${id}`),
    states: false,
  }),
);
test(
  'offer-composer-renew',
  captureScreen({
    user: 'tom',
    path: getComposerPath('in_progress', ({ id }) => `renewContractId=${id}`),
    states: false,
  }),
);
