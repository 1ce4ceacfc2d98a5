import { getDocumentAsync } from 'expo-document-picker';

import documentPicker from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 250_000 })) }));
jest.mock('expo-image-manipulator', () => ({}));

describe('with a provider that reports neither a type nor a size', () => {
  beforeEach(() => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/stcw', name: 'stcw' }],
    });
  });

  it('gives the form part a type', async () => {
    expect((await documentPicker.pickDocument()).formPart.type).toBe('application/octet-stream');
  });

  it('reads the size from the file', async () => {
    expect((await documentPicker.pickDocument()).size).toBe(250_000);
  });
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});
