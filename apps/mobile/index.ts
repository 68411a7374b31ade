// Hermes lacks the plural rules that i18next needs.
import 'intl-pluralrules';
// The system can run the location task without mounting the app, so it is defined at start-up.
import '@/platform/phone/location-tracker';
import { registerRootComponent } from 'expo';
import { App } from './production-app';

registerRootComponent(App);
