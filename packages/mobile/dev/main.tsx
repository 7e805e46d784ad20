// Browser preview entry point: runs the app with stand-ins for the phone.

import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { SystemOverlay } from './platform/SystemOverlay';
import { PreviewLayout } from './PreviewLayout';

const {
  VITE_API_URL: apiUrl = 'http://localhost:3000',
  VITE_CONSOLE_URL: consoleUrl = 'http://localhost:3001',
} = import.meta.env as Record<string, string | undefined>;

const container = document.getElementById('preview');
if (container === null) {
  throw new Error('index.html has no element with id "preview"');
}

createRoot(container).render(
  <PreviewLayout consoleUrl={consoleUrl}>
    <App platform={createPreviewPlatform(apiUrl)} apiUrl={apiUrl} />
    <SystemOverlay />
  </PreviewLayout>
);
