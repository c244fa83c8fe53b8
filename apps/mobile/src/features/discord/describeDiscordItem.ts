import { t } from 'i18next';
import Unplug from 'lucide-react-native/icons/unplug';
import type { HubRow } from '../hub/hubRow.ts';

export function describeDiscordItem(): HubRow {
  return {
    title: t('discord.hubTitle'),
    subtitle: t('discord.hubDetail'),
    icon: Unplug,
    color: 'danger',
    href: '/discord',
  };
}
