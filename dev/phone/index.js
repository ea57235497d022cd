// Defines crypto.getRandomValues, which Hermes lacks. Must precede every import of uuid.
import 'react-native-get-random-values';

import { registerDevApp } from './registerDevApp';

registerDevApp();
