// Defines crypto.getRandomValues, which Hermes lacks. Must precede every import of uuid.
import 'react-native-get-random-values';

import { createNotifeePush } from './src/platform/notifeePush';
import { registerApp } from './src/platform/registerApp';
import { unavailableBilling } from './src/platform/unavailableBilling';

registerApp({ apiUrl: process.env.PHIN_API_URL, billing: unavailableBilling, push: createNotifeePush() });
