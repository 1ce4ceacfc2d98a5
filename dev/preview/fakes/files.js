import { ApiError } from 'fairlead-mobile/services/api/ApiError';
import { sanitizeFileName } from 'fairlead-mobile/utils/fileNames';

const MAX_PHOTO_EDGE_PIXELS = 2048;

function createPickedFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    size: file.size,
    formPart: file,
  };
}

function chooseFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Re-encodes an image file or a canvas as JPEG. As on a device, the result can be stored as JSON. */
export async function encodePhoto(source) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const formPart = { uri: canvas.toDataURL('image/jpeg'), name: 'photo.jpg', type: 'image/jpeg' };
  const { size } = await (await fetch(formPart.uri)).blob();
  return { uri: formPart.uri, name: formPart.name, mimeType: formPart.type, size, formPart };
}

export const photoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file ? encodePhoto(file) : null;
  },
};

export const documentPicker = {
  async pickDocument() {
    const file = await chooseFile('application/pdf,image/jpeg,image/png');
    return file ? createPickedFile(file) : null;
  },
};

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(fileName);
  link.click();
}

/** Files become downloads and text goes to the clipboard. A page cannot render a PDF, so it saves the HTML. */
export const sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) throw new ApiError({ code: 'download_failed' });
    downloadBlob(await response.blob(), fileName);
  },
  async sharePdf({ html, fileName }) {
    downloadBlob(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
  },
};
