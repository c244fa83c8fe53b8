import type { ReactElement } from 'react';
import { DiscordScreen } from '../../features/discord/DiscordScreen.tsx';
import { OfficersOnly } from '../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <DiscordScreen />
    </OfficersOnly>
  );
}
