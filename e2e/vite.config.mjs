// `vite preview` serves the web export and forwards the server's paths, so that the tests use one origin.
import { defineConfig } from 'vite';
import { APP_PORT, SERVER_URL } from './support/environment.js';

export default defineConfig({
  build: { outDir: '../dev/preview/dist' },
  logLevel: 'silent',
  preview: {
    host: '127.0.0.1',
    port: APP_PORT,
    strictPort: true,
    proxy: { '/api/': SERVER_URL, '/socket.io': { target: SERVER_URL, ws: true } },
  },
});
