import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';

/* eslint-disable @typescript-eslint/no-require-imports -- `require` evaluates only the chosen
   module, and the phone's native modules throw in a browser. */
const services =
  process.env.EXPO_OS === 'web'
    ? (
        require('./browser/browserServices') as typeof import('./browser/browserServices')
      ).createBrowserServices()
    : (require('./phoneServices') as typeof import('./phoneServices')).createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
