import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

// CanvasKit must be ready before anything imports Skia.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(async () => {
  const { createPreview } = await import('./preview/createPreview.tsx');
  registerRootComponent(await createPreview());
});
