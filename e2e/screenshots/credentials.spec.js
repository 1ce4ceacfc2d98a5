import { captureScreen, test } from '../support';
import { blockPermission, chooseFile, createButtonSteps, pressButton } from '../support/controls';

const OVERSIZED_PDF = {
  name: 'ENG1 scan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(11_000_000),
};

function captureList(steps) {
  return captureScreen({ user: 'maya', path: '/edit-profile?tab=credentials', steps });
}

function captureUpload(steps) {
  return captureScreen({ user: 'maya', path: '/upload-credential?type=eng1', states: false, steps });
}

async function choosePassportAction(page, name) {
  await pressButton(page, /^Passport/);
  await pressButton(page, name);
}

test('credentials', captureList());
test('credential-actions', captureList(createButtonSteps(/^STCW/)));
test(
  'credential-document',
  captureList((page) => choosePassportAction(page, 'View document')),
);
test(
  'credential-delete',
  captureList((page) => choosePassportAction(page, 'Delete')),
);
test('upload-credential', captureUpload());
test('date-picker', captureUpload(createButtonSteps(/^Expiry date/)));
test('document-camera', captureUpload(createButtonSteps(/^Take a photo/)));
test(
  'upload-credential-photo',
  captureUpload(async (page) => {
    await pressButton(page, /^Take a photo/);
    await pressButton(page, 'Take photo');
  }),
);
test(
  'upload-credential-too-large',
  captureUpload((page) => chooseFile(page, /^Choose a file/, OVERSIZED_PDF)),
);
test(
  'upload-credential-no-camera',
  captureUpload(async (page) => {
    await blockPermission(page, 'camera');
    await chooseFile(page, /^Take a photo/, []);
  }),
);
