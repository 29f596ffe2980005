import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { createDeviceServices, registerAndroidWidgetTask } from './src/platform';

// The app hides the splash screen once the first card is ready.
void preventAutoHideAsync();

const services = createDeviceServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
registerAndroidWidgetTask();
