import type { Timestamp } from '@alliance/core/time/timestamp';
import { createContext, use, type ComponentRef, type ComponentType, type RefObject } from 'react';
import type { View } from 'react-native';
import type { DeviceNotifications } from './features/notifications/deviceNotifications.ts';
import type { SyncServices } from './sync/syncServices.ts';

export interface Toast {
  readonly title: string;
  readonly message?: string;
  readonly kind: 'success' | 'error' | 'info';
}

export interface DateTimePickerProps {
  /** Names the control for screen readers. */
  readonly label: string;
  readonly mode: 'date' | 'time';
  /** The picker shows and edits it in the device's time zone. */
  readonly value: Timestamp;
  readonly onChange: (value: Timestamp) => void;
}

export type ViewHandle = ComponentRef<typeof View>;

/** The system share sheet. */
export interface Sharing {
  readonly shareText: (text: string) => Promise<void>;
  /** `contents` is written as UTF-8. */
  readonly shareFile: (file: { name: string; mimeType: string; contents: string }) => Promise<void>;
  /** Shares a PNG of a view that has `collapsable={false}`. */
  readonly shareView: (view: RefObject<ViewHandle | null>, name: string) => Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readonly readBase64: () => Promise<string>;
}

/** The URIs of the chosen images, none when the player cancels, or `denied` without permission to open photos. */
export type ImagePickResult = readonly string[] | 'denied';

/** The system's photo library. */
export interface ImagePicker {
  readonly pickImages: (maxCount: number) => Promise<ImagePickResult>;
  readonly pickCroppedImage: () => Promise<ImagePickResult>;
  readonly readBase64: (uri: string) => Promise<string>;
  readonly openPermissionSettings: () => Promise<void>;
}

/** Everything that touches the device. `native/` implements it for the phone; other entry points pass stand-ins. */
export interface Services extends SyncServices {
  readonly showToast: (toast: Toast) => void;
  readonly copyText: (text: string) => Promise<void>;
  readonly readClipboardText: () => Promise<string>;
  /** The system's document picker. Resolves with null when the player cancels. */
  readonly pickFile: () => Promise<PickedFile | null>;
  readonly imagePicker: ImagePicker;
  readonly playHaptic: (kind: 'selection' | 'success') => void;
  readonly sharing: Sharing;
  readonly notifications: DeviceNotifications;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
