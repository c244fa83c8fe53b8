import sortBy from 'lodash/sortBy.js';
import { joinRequests, type JoinRequest } from '../alliance/tables.ts';
import { isOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

export type MemberHubItem = BaseHubItem &
  (
    | { readonly type: 'joinRequests'; readonly oldestRequest: JoinRequest; readonly count: number }
    | { readonly type: 'missingPower'; readonly memberId: string }
  );

export function listMemberItems({ view, actor }: HubContext): MemberHubItem[] {
  const action = { key: actor.memberId, section: 'needsYou', dueAt: null } as const;
  const items: MemberHubItem[] = [];
  const requests = sortBy(view.list(joinRequests), 'requestedAt');
  const [oldestRequest] = requests;
  if (isOfficer(actor) && oldestRequest) {
    items.push({ ...action, type: 'joinRequests', oldestRequest, count: requests.length });
  }
  const member = view.get(members, { id: actor.memberId });
  if (member?.totalPower === null && member.heroPower === null) {
    items.push({ ...action, type: 'missingPower', memberId: member.id });
  }
  return items;
}
