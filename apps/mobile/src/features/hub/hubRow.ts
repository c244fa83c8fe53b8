import type { Timestamp } from '@alliance/core/time/timestamp';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { Services } from '../../services.ts';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { ColorName } from '../../ui/theme.ts';

export interface HubRowContext {
  readonly alliance: AllianceStore;
  readonly services: Services;
  readonly currentTime: Timestamp;
}

/** How one Hub item is shown. */
export interface HubRow {
  readonly title: string;
  readonly subtitle: string;
  readonly icon: LucideIcon;
  readonly color: ColorName;
  /** The item's source screen. */
  readonly href: Href;
  readonly isPending?: boolean;
  /** Settles the item without leaving the Hub. */
  readonly action?: {
    readonly label: string;
    readonly accessibilityLabel: string;
    readonly run: () => Promise<unknown>;
  };
}
