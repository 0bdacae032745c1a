import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
