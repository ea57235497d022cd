import type { SkPicture } from '@shopify/react-native-skia';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { recordFramePicture } from '../rendering/drawFrame';
import { SKIA_API } from './skiaRuntime';
import type { SharedChart } from './useSharedChart';

/** Records one picture per frame on the UI thread, and frees old ones without waiting for garbage collection. */
export function usePicture({ frame }: SharedChart): DerivedValue<SkPicture> {
  const picture = useDerivedValue(() => recordFramePicture(SKIA_API, frame.get()));

  // A replaced picture lives for one more frame, because the canvas reads it from the JavaScript thread as it mounts.
  const replacedPicture = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(
    () => picture.get(),
    (currentPicture, previousPicture) => {
      if (currentPicture === previousPicture) return;
      replacedPicture.get()?.dispose();
      replacedPicture.set(previousPicture);
    },
  );
  return picture;
}
