import { mixed, object, string } from 'yup';

import { createMessage, dateRule } from '../../components/form';
import { MAX_UPLOAD_BYTES } from '../../config/limits';

// Some document providers report no type. The server judges every file by its content.
const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'application/octet-stream'];

export const uploadSchema = object({
  type: string().required(createMessage('credentials.upload.typeRequired')),
  expiry: dateRule,
  file: mixed()
    .required(createMessage('credentials.upload.fileRequired'))
    .test('size', createMessage('errors.file_too_large'), (file) => file.size <= MAX_UPLOAD_BYTES)
    .test(
      'format',
      createMessage('errors.unsupported_file'),
      (file) => file.size > 0 && ACCEPTED_MIME_TYPES.includes(file.mimeType),
    ),
});
