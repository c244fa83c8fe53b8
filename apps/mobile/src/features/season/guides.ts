import type { Season, SeasonWeekNumber } from '@alliance/core/game/seasons';
import type { ColorName } from '../../ui/theme.ts';

export interface GuideEntry {
  readonly title: string;
  readonly text: string;
}

export interface GuideWeek {
  readonly headline: string;
  readonly points: readonly string[];
}

interface SeasonGuide {
  readonly name: string;
  readonly color: ColorName;
  readonly summary: string;
  readonly weeks: Record<SeasonWeekNumber, GuideWeek>;
  readonly topics: readonly { readonly title: string; readonly entries: readonly GuideEntry[] }[];
}

/** Values on which fan sources disagree are left out: Season 1's city unlock days and Season 4's Copper per hour. */
export const SEASON_GUIDES: Record<Season, SeasonGuide> = {
  1: {
    name: 'The Crimson Plague',
    color: 'danger',
    summary: 'Build virus resistance, chain strongholds to cities, and finish with as much influence as you can hold.',
    weeks: {
      1: {
        headline: 'Resistance first',
        points: [
          'Start the Virus Research Institute and keep it upgrading. Resistance decides what you can fight.',
          'Build every Protein Farm, so that the Institute never waits.',
          'The alliance takes a level 1 stronghold and grows from there.',
          'Level 1 and 2 cities open. Kimberly’s weapon arrives.',
        ],
      },
      2: {
        headline: 'The Legion arrives',
        points: [
          'Level 3 and 4 cities open. Take the stronghold beside each one beforehand.',
          'The Crimson Legion starts to attack, on Tuesdays and Fridays.',
          'Mason can be promoted to UR.',
        ],
      },
      3: {
        headline: 'The big cities',
        points: [
          'Level 5 and 6 cities open. One level 6 city is worth two of level 5.',
          'Military Bases unlock and raise hero stats. They draw on the same Protein as the Institute.',
          'DVA’s weapon arrives.',
        ],
      },
      4: {
        headline: 'The Capitol opens',
        points: [
          'The Capitol opens on day 28, the last day of this week.',
          'Check your pacts first: many don’t apply in Capitol war areas.',
        ],
      },
      5: {
        headline: 'Capitol wars begin',
        points: [
          'From now to week 7, Saturday is Capitol war day.',
          'Saturday is also Enemy Buster day. If you aren’t fighting, shield.',
        ],
      },
      6: {
        headline: 'Trade up',
        points: [
          'The second Saturday Capitol war. Tesla’s weapon arrives.',
          'Compare your influence with the reward tiers. At the city cap, only a higher level adds more.',
        ],
      },
      7: {
        headline: 'Last captures',
        points: [
          'The last Saturday Capitol war.',
          'A captured city is protected for about 6 days, so plan your final captures now.',
        ],
      },
      8: {
        headline: 'Settlement',
        points: ['The season is settled, and your influence sets the alliance’s reward tier.'],
      },
    },
    topics: [
      {
        title: 'Buildings',
        entries: [
          {
            title: 'Virus Research Institute',
            text: 'Your first priority. Its resistance gates zombies and strongholds. Upgrades cost Immune Protein.',
          },
          {
            title: 'Protein Farms',
            text: 'Four, or five with the weekly pass. They make Immune Protein, and upgrades cost Mutant Crystals.',
          },
          { title: 'Military Bases', text: 'Three, from week 3. They raise hero stats and cost both resources.' },
          {
            title: 'Gene Fragments',
            text: 'The six kinds combine into Mutant Crystals. Trade your spares with allies.',
          },
        ],
      },
      {
        title: 'Territory rules',
        entries: [
          {
            title: 'Land must touch',
            text: 'Begin with a level 1 stronghold. Each later one must be next to your land.',
          },
          {
            title: 'Strongholds',
            text: 'Two captures a day, each protected for 36 hours. You can hold 3, plus 1 for each city of level 1 to 5 and 2 for each of level 6.',
          },
          {
            title: 'Cities',
            text: 'You need a stronghold beside the city. Two declarations a day, one at a time, an hour each. You can hold 6 at home and 6 in other warzones.',
          },
          { title: 'Unlock days', text: 'Guides disagree by a day, so read the timer on the city in the game.' },
        ],
      },
      {
        title: 'Influence and rewards',
        entries: [
          { title: 'Influence per city', text: '100K for each level up to level 5, and 1M for level 6.' },
          {
            title: 'Reward tiers',
            text: '1M, then 4M, then 8M with three level 6 cities. The top tier takes first place and four level 6 cities.',
          },
        ],
      },
    ],
  },
  4: {
    name: 'Evernight Isle',
    color: 'canyon',
    summary: 'Light your base, take cities for their Copper, and keep it through eight rounds of Copper Conquest.',
    weeks: {
      1: {
        headline: 'Turn the lights on',
        points: [
          'Start the Optoelectronic Lab and every Quartz Workshop.',
          'Get the Lighthouse running early, since a base left in the dark is weaker.',
          'The alliance builds its Alliance Center. Tactics Cards and Lucius’s weapon arrive.',
          'Level 1 and 2 cities open on Wednesday and Saturday at 12:00 server time.',
        ],
      },
      2: {
        headline: 'Push inward',
        points: [
          'Level 3 and 4 cities open on Wednesday and Saturday at 12:00 server time.',
          'Blood Night Hunter and the Divine Tree arrive.',
          'Keep your land connected to the cities you want next week.',
        ],
      },
      3: {
        headline: 'Factions form',
        points: [
          'Level 5 and 6 cities open on Wednesday and Saturday at 12:00 server time.',
          'Each warzone joins a faction: Kage no Sato or Koubutai.',
          'Trade Posts, Sarah’s UR promotion and Adam’s weapon arrive.',
        ],
      },
      4: {
        headline: 'Copper Conquest begins',
        points: [
          'Rounds 1 and 2, on Wednesday and Saturday at 12:30 server time.',
          'Your faction attacks once and defends once. The order varies.',
          'Tenryu Castle, this season’s Capitol, opens on Sunday.',
        ],
      },
      5: {
        headline: 'Rounds 3 and 4',
        points: [
          'Rank groups shrink from 10 alliances to 6, so there are fewer targets.',
          'Keep upgrading the Lab. Faction rewards need level 20.',
        ],
      },
      6: {
        headline: 'Rounds 5 and 6',
        points: ['Rank groups shrink to 3: you face your closest rivals.', 'Williams’s weapon arrives.'],
      },
      7: {
        headline: 'The finals',
        points: [
          'Rounds 7 and 8 are the last chance to take Copper, or to lose it.',
          'The Faction Duel is on Sunday at 12:00 server time.',
        ],
      },
      8: {
        headline: 'Settlement',
        points: ['Cities yield no more Copper, and your final rank sets the rewards.'],
      },
    },
    topics: [
      {
        title: 'Buildings',
        entries: [
          {
            title: 'Optoelectronic Lab',
            text: 'Your virus resistance. Upgrades cost Quartz, and faction rewards need level 20.',
          },
          {
            title: 'Quartz Workshops',
            text: 'Four, or five with the weekly pass. They make Quartz, and upgrades cost Stone.',
          },
          {
            title: 'Lighthouse and generators',
            text: 'Keep your base lit: in the dark you take penalties and have less resistance.',
          },
          { title: 'Alliance Center', text: 'With its warehouses, it’s what attackers come for in Copper Conquest.' },
        ],
      },
      {
        title: 'Territory rules',
        entries: [
          { title: 'Land must touch', text: 'A target must connect to your land. A shared corner is enough.' },
          {
            title: 'Six cities at most',
            text: 'And six strongholds. Abandoning one takes an hour, so start before you need the room.',
          },
          { title: 'Two a day', text: 'You can capture two cities and two strongholds a day.' },
          {
            title: 'High levels are scarce',
            text: 'The map has 24 cities of level 1 and four fewer of each level above, down to 4 of level 6.',
          },
        ],
      },
      {
        title: 'Resources',
        entries: [
          { title: 'Copper', text: 'Comes from cities, and decides the ranking.' },
          { title: 'Stone', text: 'Comes from strongholds, and upgrades your workshops.' },
          {
            title: 'Magatama',
            text: 'The shop currency, from Blood Night: 30 minutes at 02:30, 10:30 and 18:30 server time.',
          },
        ],
      },
    ],
  },
};

export const COPPER_RULES: readonly GuideEntry[] = [
  {
    title: 'Attack once, defend once',
    text: 'Each faction does both every week. Declarations open on Tuesday and Friday at 00:00 server time.',
  },
  {
    title: 'The Alliance Center is the target',
    text: 'Attackers try to destroy it. If they fail, they can still loot the warehouses.',
  },
  {
    title: 'Up to 15% is at stake',
    text: 'That’s the most Copper a defender can lose. Joint attackers share it by damage.',
  },
  {
    title: 'You fight your rank group',
    text: 'Groups hold 10 alliances in week 4, 6 in week 5 and 3 after that. A defender can invite an ally.',
  },
];
