import { createPickedFile } from '../../test/factories';
import { uploadSchema } from './uploadSchema';

it('accepts a file of exactly 10 MB', () => {
  const file = createPickedFile({ size: 10 * 1024 * 1024 });

  expect(uploadSchema.isValidSync({ type: 'stcw', expiry: null, file })).toBe(true);
});
