import { distance as getEditDistance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { getNameKey } from '../members/names.ts';
import { splitAllianceTag } from './allianceTag.ts';
import { getMaxNameDistance, getNameDistance } from './nameDistance.ts';
import { foldName, getFoldedKey, listExpectedReadings, type FoldedCharacter } from './nameFolding.ts';
import type { ScanRow } from './reading.ts';

/** Plain data, so that it can be sent to a worker thread. */
export interface ScanRoster {
  readonly allianceTag: string | null;
  readonly members: readonly { readonly id: string; readonly name: string; readonly aliases: readonly string[] }[];
  /** Officers' earlier decisions. `scannedName` is the `name` of the row that was corrected. */
  readonly corrections: readonly { readonly scannedName: string; readonly memberId: string }[];
}

export type ScannedName = Pick<ScanRow, 'name' | 'alternativeNames' | 'tag'>;

export interface NameMatch {
  readonly memberId: string | null;
  /** Below `CONFIDENCE_THRESHOLD` unless a reading equals a known spelling of exactly one member. */
  readonly confidence: number;
  /** The members with the most similar names, most similar first. */
  readonly suggestedMemberIds: string[];
  /** The reading could be a member's name, even when `memberId` is null. A suggestion needs less similarity. */
  readonly resemblesMember: boolean;
  /** The row shows a tag that is not `allianceTag`. Such a row is never matched. */
  readonly isOtherAlliance: boolean;
}

export type NameMatcher = (scannedName: ScannedName) => NameMatch;

export const MATCH_CONFIDENCES = { exact: 0.95, exactWithSimilarMember: 0.75, uncertain: 0.5, unmatched: 0.3 } as const;

const MAX_SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_SIMILARITY = 0.45;
/** The distance by which the best member must lead the second. */
const MIN_DISTANCE_LEAD = 1;

interface Spelling {
  readonly key: string;
  readonly characters: readonly FoldedCharacter[];
  /** A former name, which yields to another member's current name. */
  readonly isAlias: boolean;
}

interface Candidate {
  readonly memberId: string;
  readonly distance: number;
  readonly similarity: number;
  readonly isPlausible: boolean;
  /** One wrong character or a dropped ending would turn this member's name into the reading. */
  readonly isSimilar: boolean;
  readonly isAlias: boolean;
}

function createSpelling(name: string, isAlias = false): Spelling {
  return { key: getFoldedKey(name), characters: foldName(name), isAlias };
}

/** `Rowan` and `Crowan`, or `Stormcrow` and `Stormcrow2`, are typically two players. */
function differsByAffix(spelling: Spelling, reading: Spelling): boolean {
  if (!/^[a-z\d]+$/.test(spelling.key) || spelling.characters.some(({ isDecoration }) => isDecoration)) return false;
  return spelling.key !== reading.key && (spelling.key.includes(reading.key) || reading.key.includes(spelling.key));
}

function compareSpelling(memberId: string, spelling: Spelling, reading: Spelling): Candidate {
  const distance = getNameDistance(spelling.characters, reading.characters);
  return {
    memberId,
    distance,
    similarity: 1 - distance / Math.max(spelling.characters.length, reading.characters.length),
    isPlausible: distance <= getMaxNameDistance(spelling.characters) && !differsByAffix(spelling, reading),
    isSimilar: distance <= MIN_DISTANCE_LEAD || spelling.key.includes(reading.key),
    isAlias: spelling.isAlias,
  };
}

function selectMember(candidates: readonly Candidate[]): Pick<NameMatch, 'memberId' | 'confidence'> {
  const plausibleCandidates = candidates.filter(({ isPlausible }) => isPlausible);
  const [best, second] = sortBy(plausibleCandidates, ['distance', 'isAlias']);
  if (best === undefined) return { memberId: null, confidence: MATCH_CONFIDENCES.unmatched };

  const { memberId } = best;
  if (best.distance > 0) {
    return second === undefined || second.distance - best.distance >= MIN_DISTANCE_LEAD
      ? { memberId, confidence: MATCH_CONFIDENCES.uncertain }
      : { memberId: null, confidence: MATCH_CONFIDENCES.unmatched };
  }
  if (second?.distance === 0 && second.isAlias === best.isAlias) {
    return { memberId, confidence: MATCH_CONFIDENCES.uncertain };
  }
  const hasSimilarMember = candidates.some((other) => other !== best && other.isSimilar);
  return { memberId, confidence: MATCH_CONFIDENCES[hasSimilarMember ? 'exactWithSimilarMember' : 'exact'] };
}

/** Returns a function that matches a scanned name against the names, aliases and corrections of `roster`. */
export function createNameMatcher({ allianceTag, members, corrections }: ScanRoster): NameMatcher {
  const spellingsByMember = members.map(({ id, name, aliases }) => ({
    id,
    nameKey: getNameKey(name),
    spellings: [
      ...listExpectedReadings(name).map((text) => createSpelling(text)),
      ...corrections.filter(({ memberId }) => memberId === id).map(({ scannedName }) => createSpelling(scannedName)),
      ...aliases.map((alias) => createSpelling(alias, true)),
    ].filter(({ key }) => key !== ''),
  }));

  function listCandidates(names: readonly string[]): Candidate[] {
    const readings = names.map((name) => createSpelling(name)).filter(({ key }) => key !== '');
    const nameKey = getNameKey(names[0] ?? '');
    // Among look-alikes, the member with the spelling as read comes first.
    return sortBy(spellingsByMember, (member) => member.nameKey !== nameKey).flatMap(({ id, spellings }) => {
      const comparisons = spellings.flatMap((spelling) =>
        readings.map((reading) => compareSpelling(id, spelling, reading)),
      );
      const plausibleComparisons = comparisons.filter(({ isPlausible }) => isPlausible);
      return minBy(plausibleComparisons, 'distance') ?? minBy(comparisons, 'distance') ?? [];
    });
  }

  return ({ name, alternativeNames, tag }) => {
    const taggedNames = [name, ...alternativeNames].map((text) => splitAllianceTag(text, allianceTag));
    const candidates = listCandidates([...taggedNames.map((taggedName) => taggedName.name), name]);
    const suggestedMemberIds = sortBy(candidates, ({ similarity }) => -similarity)
      .filter(({ similarity }) => similarity >= MIN_SUGGESTION_SIMILARITY)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ memberId }) => memberId);

    const resemblesMember = candidates.some(({ isPlausible, isSimilar }) => isPlausible || isSimilar);

    const scannedTag = tag ?? taggedNames[0]?.tag ?? null;
    const tagDistance =
      allianceTag === null || scannedTag === null
        ? 0
        : getEditDistance(getFoldedKey(allianceTag), getFoldedKey(scannedTag));
    if (tagDistance > 1) {
      return {
        memberId: null,
        confidence: MATCH_CONFIDENCES.unmatched,
        suggestedMemberIds,
        resemblesMember,
        isOtherAlliance: true,
      };
    }
    const { memberId, confidence } = selectMember(candidates);
    // One different character is either an OCR error or an alliance with a similar tag.
    const maxConfidence = tagDistance === 0 ? 1 : MATCH_CONFIDENCES.uncertain;
    return {
      memberId,
      confidence: Math.min(confidence, maxConfidence),
      suggestedMemberIds,
      resemblesMember,
      isOtherAlliance: false,
    };
  };
}
