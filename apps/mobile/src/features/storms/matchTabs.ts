import type { MatchState } from '@alliance/core/storms/matchState';
import type { ComponentType } from 'react';
import { BriefingTab } from '../briefings/BriefingTab.tsx';
import { MapTab } from '../plans/MapTab.tsx';
import { SharePlanButton } from '../plans/SharePlanButton.tsx';
import { ResultsTab } from '../results/ResultsTab.tsx';
import { RosterTab } from '../roster/RosterTab.tsx';
import { SignupsTab } from '../signups/SignupsTab.tsx';
import type { MatchProps } from './MatchRoute.tsx';

interface MatchTab {
  /** The route's `tab` parameter and the key under `storms.tabs`. */
  readonly name: 'signups' | 'roster' | 'map' | 'briefing' | 'results';
  /** Renders a `ScrollArea` or `SectionedList`, and optionally a `Footer`. */
  readonly Content: ComponentType<MatchProps>;
  /** An `IconButton` that replaces the match menu on this tab. */
  readonly HeaderAction?: ComponentType<MatchProps>;
  /** The states in which the match opens on this tab. */
  readonly defaultStates: readonly MatchState[];
}

/** In display order. */
export const MATCH_TABS: readonly MatchTab[] = [
  { name: 'signups', Content: SignupsTab, defaultStates: ['draft', 'signup'] },
  { name: 'roster', Content: RosterTab, defaultStates: ['rostered'] },
  { name: 'map', Content: MapTab, HeaderAction: SharePlanButton, defaultStates: ['live'] },
  { name: 'briefing', Content: BriefingTab, defaultStates: [] },
  { name: 'results', Content: ResultsTab, defaultStates: ['review', 'closed'] },
];
