import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import './preview.css';

// Skia reads the global CanvasKit when it is imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { renderPreview } = await import('./renderPreview');
renderPreview();
