import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';

export function ErrorBanner({ message }: { readonly message?: string }): ReactElement | null {
  return message ? <Banner icon={TriangleAlert} color="danger" message={message} /> : null;
}
