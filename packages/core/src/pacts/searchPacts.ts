import type { AllianceProfile } from '../alliance/tables.ts';
import { getFoldedKey } from '../scans/nameFolding.ts';
import { normalizeSearchText } from '../text/search.ts';
import { normalizeLine } from '../text/textSchema.ts';
import type { Pact } from './tables.ts';

/**
 * The answer to "may I hit this tag?". Only `ended` and `noPact` mean yes.
 * - `similar`: an active pact has a look-alike tag, a longer tag, a matching name or the same tag on another server.
 * - `notTag`: the query cannot be a tag and matches no active pact.
 */
export type PactVerdict = 'protected' | 'ownAlliance' | 'similar' | 'notTag' | 'ended' | 'noPact';

export interface PactSearch {
  readonly verdict: PactVerdict;
  /** The tag and server as read from the query. */
  readonly tag: string;
  readonly server: number | null;
  /** The pact that `verdict` rests on. */
  readonly decidingPact: Pact | undefined;
  /** The pacts that resemble the query, on any server. */
  readonly matches: readonly Pact[];
}

const TAG_PATTERN = /^[\p{L}\p{N}]{2,5}$/u;
const BRACKETED_TAG_PATTERN = /\[([^\]]+)\]/;
/** After a closing bracket, anything but `#1290` is a player's name. */
const PLAYER_NAME_PATTERN = /\](?!\s*#\s?\d+$)/;
/** `#1290` anywhere, or a bare number after the tag. */
const SERVER_PATTERN = /#\s?(\d{1,5})|\s(\d{3,5})$/;

/** Reads `ABC`, `abc 1290`, `#1290 [ABC]` and a pasted `[ABC]Player`, whose name may itself contain a number. */
function parseQuery(query: string): Pick<PactSearch, 'tag' | 'server'> {
  const text = normalizeLine(query).normalize('NFKC');
  const [textBeforeName = ''] = text.split(PLAYER_NAME_PATTERN);
  const serverMatch = SERVER_PATTERN.exec(textBeforeName);
  const tag = BRACKETED_TAG_PATTERN.exec(text)?.[1] ?? text.replace(SERVER_PATTERN, '').replace(/[[\]#]/g, '');
  return { tag: tag.trim(), server: serverMatch ? Number(serverMatch[1] ?? serverMatch[2]) : null };
}

/** Without a server in `query`, a pact on any server protects the tag: a wrong "no" costs less than a wrong "yes". */
export function searchPacts(
  allPacts: readonly Pact[],
  ownAlliance: Pick<AllianceProfile, 'tag' | 'server'>,
  query: string,
): PactSearch {
  const { tag, server } = parseQuery(query);
  const searchText = normalizeSearchText(tag);
  const isSameTag = (other: { tag: string }): boolean => normalizeSearchText(other.tag) === searchText;
  const isOnServer = (other: { server: number | null }): boolean =>
    server === null || server === (other.server ?? ownAlliance.server);
  const matches = allPacts.filter(
    (pact) =>
      normalizeSearchText(pact.tag).startsWith(searchText) ||
      getFoldedKey(pact.tag) === getFoldedKey(tag) ||
      normalizeSearchText(pact.name).includes(searchText),
  );
  const createResult = (verdict: PactVerdict, decidingPact?: Pact): PactSearch => ({
    verdict,
    tag,
    server,
    decidingPact,
    matches,
  });
  if (searchText === '') return createResult('notTag');

  const matchesOnServer = matches.filter(isOnServer);
  const activeMatches = matchesOnServer.filter(({ status }) => status === 'active');
  const protectingPact = activeMatches.find(isSameTag);
  if (protectingPact) return createResult('protected', protectingPact);
  if (isSameTag(ownAlliance) && isOnServer(ownAlliance)) return createResult('ownAlliance');
  if (activeMatches.length > 0) return createResult('similar', activeMatches[0]);
  // The number may be half typed, or a position copied from a ranking.
  const otherServerPact = matches.find((pact) => pact.status === 'active' && isSameTag(pact));
  if (otherServerPact) return createResult('similar', otherServerPact);
  if (!TAG_PATTERN.test(tag)) return createResult('notTag');
  const endedPact = matchesOnServer.find(isSameTag);
  return endedPact ? createResult('ended', endedPact) : createResult('noPact');
}
