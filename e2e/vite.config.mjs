// `vite preview` serves the web export and forwards the server's paths, so that the app uses one origin.
import { defineConfig } from 'vite';

const target = process.env.API_URL;

export default defineConfig({
  build: { outDir: '../dev/preview/dist' },
  logLevel: 'silent',
  preview: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: { '/api/': target, '/socket.io': { target, ws: true } },
  },
});
