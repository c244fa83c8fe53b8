import type { RefusalData } from '@alliance/core/records/refusal';

/** Something that the sync layer needs the player to see. The app shows it as a toast. */
export type Notice =
  | { type: 'refused'; refusal: RefusalData; commandName?: string }
  | { type: 'membershipEnded'; allianceName: string }
  | { type: 'joinRequestDeclined'; allianceName: string }
  | { type: 'sessionExpired' };

export type ShowNotice = (notice: Notice) => void;
