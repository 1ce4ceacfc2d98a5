import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

// pdf.js fetches these at run time, for scanned pages, non-Latin text and fonts that a PDF does not embed.
const PDF_ASSET_TARGETS = ['cmaps', 'standard_fonts', 'wasm'].map((directoryName) => ({
  src: fileURLToPath(new URL(directoryName, import.meta.resolve('pdfjs-dist/package.json'))),
  dest: 'pdfjs',
}));

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss(), viteStaticCopy({ targets: PDF_ASSET_TARGETS })],
  server: { proxy: { '/api': process.env.API_URL ?? 'http://127.0.0.1:8000' } },
});
