import { normalizeSearchText } from '../text/search.ts';
import { createLineSchema, normalizeLine } from '../text/textSchema.ts';

export const MAX_MEMBER_NAME_LENGTH = 20;
export const MemberNameSchema = createLineSchema(MAX_MEMBER_NAME_LENGTH);

interface NamedMember {
  readonly name: string;
  readonly aliases: readonly string[];
}

/** Two names with the same key are the same name. */
export function getNameKey(name: string): string {
  return normalizeLine(name).toLowerCase();
}

/** Returns the `candidates` whose name or former name contains `query`. */
export function searchMembers<TMember extends NamedMember>(candidates: readonly TMember[], query: string): TMember[] {
  const queryKey = normalizeSearchText(query);
  return candidates.filter(({ name, aliases }) =>
    [name, ...aliases].some((text) => normalizeSearchText(text).includes(queryKey)),
  );
}

/** Returns the candidate called `name`, or else one formerly called `name`. */
export function findMemberByName<TMember extends NamedMember>(
  candidates: readonly TMember[],
  name: string,
): TMember | undefined {
  const nameKey = getNameKey(name);
  return (
    candidates.find((member) => getNameKey(member.name) === nameKey) ??
    candidates.find((member) => member.aliases.some((alias) => getNameKey(alias) === nameKey))
  );
}
