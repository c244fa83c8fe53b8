import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { applyRename } from '../membership.ts';
import { getNameKey } from '../names.ts';
import type { Member } from '../tables.ts';

type Tenure = Member['tenures'][number];

/** Returns the union of `tenures`, oldest first. */
function combineTenures(tenures: readonly Tenure[]): Tenure[] {
  const combinedTenures: Tenure[] = [];
  for (const tenure of sortBy(tenures, 'joinedAt')) {
    const previous = combinedTenures.at(-1);
    if (!previous || (previous.leftAt !== null && previous.leftAt < tenure.joinedAt)) {
      combinedTenures.push({ ...tenure });
    } else if (previous.leftAt !== null && (tenure.leftAt === null || tenure.leftAt > previous.leftAt)) {
      previous.leftAt = tenure.leftAt;
    }
  }
  return combinedTenures;
}

function selectLatest(primary: Member, secondary: Member, dateField: 'totalPowerDate' | 'heroPowerDate'): Member {
  return (secondary[dateField] ?? '') > (primary[dateField] ?? '') ? secondary : primary;
}

/** Returns the one member that replaces both. It takes the id of the entry with an account, so that access continues. */
export function combineMembers(primary: Member, secondary: Member): Member {
  // A former member's rank has lapsed.
  const { rank, status } = primary.status === 'left' && secondary.status === 'active' ? secondary : primary;
  const { totalPower, totalPowerDate } = selectLatest(primary, secondary, 'totalPowerDate');
  const { heroPower, heroPowerDate } = selectLatest(primary, secondary, 'heroPowerDate');
  const aliases = uniqBy([...secondary.aliases, ...primary.aliases], getNameKey).filter(
    (alias) => getNameKey(alias) !== getNameKey(secondary.name),
  );
  const combinedMember = {
    id: secondary.hasAccount ? secondary.id : primary.id,
    name: secondary.name,
    aliases,
    rank,
    status,
    tenures: combineTenures([...primary.tenures, ...secondary.tenures]),
    hasAccount: primary.hasAccount || secondary.hasAccount,
    totalPower,
    totalPowerDate,
    heroPower,
    heroPowerDate,
  };
  return applyRename(combinedMember, primary.name);
}
