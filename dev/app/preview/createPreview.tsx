import { App } from '@alliance/mobile/App';
import { Toaster } from 'burnt/web';
import type { ComponentType } from 'react';
import { createPreviewServices } from './createPreviewServices.ts';

export async function createPreview(): Promise<ComponentType> {
  const services = await createPreviewServices();
  return function Preview() {
    return (
      <>
        <App services={services} />
        {/* As on a phone, a toast does not block the controls under it. */}
        <Toaster theme="dark" position="top-center" toastOptions={{ style: { pointerEvents: 'none' } }} />
      </>
    );
  };
}
