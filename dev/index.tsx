import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createPreviewServices } from './previewServices';
import { getScenario } from './scenarios';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const services = createPreviewServices(scenarioName === null ? null : getScenario(scenarioName));

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
