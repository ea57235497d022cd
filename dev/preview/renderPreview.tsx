import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '@phin/mobile/src/App';

import { updateControls } from '../control/controlClient';
import { createFakeBilling } from '../FakeBilling';
import { createFakePush } from '../FakePush';
import { createBrowserServices } from './browserServices';
import { DevPanel } from './panel/DevPanel';

function renderRoot(containerId: string, element: ReactElement): void {
  const container = document.getElementById(containerId);
  if (!container) throw new Error(`index.html has no element with id "${containerId}"`);
  createRoot(container).render(element);
}

/** The dev server's clock is adjustable, and it judges the expiry date of a receipt. */
function createServerTimeGetter(apiUrl: string): () => number {
  let offsetMs = 0;
  updateControls(apiUrl).then(
    ({ time }) => (offsetMs = time - Date.now()),
    () => undefined,
  );
  return () => Date.now() + offsetMs;
}

export function renderPreview(): void {
  const services = createBrowserServices();
  const billing = createFakeBilling({ storage: services.storage, getTime: createServerTimeGetter(services.apiUrl) });
  const push = createFakePush();
  renderRoot('app', <App services={{ ...services, billing, push }} />);
  renderRoot('panel', <DevPanel billing={billing} push={push} />);
}
