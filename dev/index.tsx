import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../src/App';
import { type AppServices, createAppServices } from '../src/createAppServices';
import type { FakeDevice } from '../test/fakes/createFakeDevice';
import { createPreviewDevice } from './createPreviewDevice';
import { Panel } from './Panel';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewViews, MIN_PANEL_WINDOW_WIDTH } from './previewViews';
import { getScenario } from './scenarios';

declare global {
  interface Window {
    /** Lets browser tests and benchmarks drive the stand-ins. */
    preview: { device: FakeDevice; services: AppServices };
  }
}

function loadInvalidCatalog(): never {
  throw new Error('The catalog failed on demand in the invalidCatalog scenario');
}

function throwRenderError(): never {
  throw new Error('Rendering failed on demand in the unexpectedError scenario');
}

const options = parsePreviewOptions(window.location.search);
const scenario = options.scenario === null ? null : getScenario(options.scenario);
const device = createPreviewDevice(scenario, options);
const clock = scenario?.hasRenderError ? { ...device.clock, subscribe: throwRenderError } : device.clock;
const adapters = { ...device, clock, ...createPreviewViews(options, device.dialogs) };
const services = createAppServices(adapters, scenario?.hasInvalidCatalog ? loadInvalidCatalog : undefined);

window.preview = { device, services };
document.documentElement.style.setProperty('--text-scale', String(options.textScale));

function Preview(): ReactElement {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div className="preview">
      <main className="phone">
        <App services={services} />
      </main>
      {hasPanel && <Panel device={device} options={options} />}
    </div>
  );
}

registerRootComponent(Preview);
