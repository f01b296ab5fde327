// Hermes has no Intl.PluralRules, without which i18next applies English plurals to Japanese.
import 'intl-pluralrules';

import { once } from '@yamashiori/core/once';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { openPhoneAdapters, phoneViews } from './src/device';
import { defineBackgroundTasks } from './src/device/hike/backgroundTasks';
import { createServices } from './src/services/createServices';

const openServices = once(async () => createServices(await openPhoneAdapters()));

// The system may start the app with no screen at all, only to deliver a position.
defineBackgroundTasks(async () => (await openServices()).hike);

registerRootComponent(() => createElement(App, { openServices, views: phoneViews }));
