/** @file The production entry. */

import { createElement } from 'react';
import { registerRootComponent } from 'expo';

import { App } from './src/app';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const services = createServices(createNativePlatform());

registerRootComponent(() => createElement(App, { services }));
