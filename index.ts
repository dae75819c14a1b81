import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { createAppServices } from './src/createAppServices';
import { createNativeAdapters } from './src/native/createNativeAdapters';

const services = createAppServices(createNativeAdapters());

function PhoneApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(PhoneApp);
