/// <reference types="vite/client" />
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';

import { App } from '../../src/App';
import { createFakeVendorServices } from '../createFakeVendorServices';
import { createDevActions } from '../devActions';
import { browserServices } from './browserServices';
import { DevPanel } from './DevPanel';

const MIN_WORKBENCH_WIDTH = 800;
const PANEL_ID = 'dev-panel';

/** Frames the app in an iframe, so that its window has a phone's dimensions. */
function Workbench() {
  return (
    <div className="workbench">
      <iframe title="Fanlight" src={window.location.href} />
      <aside id={PANEL_ID} />
    </div>
  );
}

function createPreviewApp() {
  const services = {
    apiUrl: z
      .string()
      .parse(import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000'),
    ...browserServices,
    ...createFakeVendorServices(() =>
      Promise.resolve(window.confirm('Fake store: cancel the subscription?')),
    ),
  };
  const panel = window.parent.document.getElementById(PANEL_ID);
  // Removes the controls that the iframe rendered before it reloaded.
  panel?.replaceChildren();
  return (
    <>
      <App services={services} />
      {panel &&
        createPortal(
          <DevPanel
            actions={createDevActions(services, () =>
              window.location.assign('/'),
            )}
          />,
          panel,
        )}
    </>
  );
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id=root');
}
createRoot(rootElement).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? <Workbench /> : createPreviewApp(),
);
