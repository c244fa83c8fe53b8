import { randomUUID } from 'node:crypto';
import {
  deleteAnnouncement,
  editAnnouncement,
  markAnnouncementsRead,
  postAnnouncement,
  setAnnouncementPinned,
} from '@alliance/core/announcements/announcementCommands';
import { MEMBERS, OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';

async function addAnnouncement({ leader }: Scenario): Promise<string> {
  const announcementId = randomUUID();
  await leader.execute(postAnnouncement, { announcementId, text: 'Shields up on Saturday.', isPinned: false });
  return announcementId;
}

export default [
  {
    command: postAnnouncement,
    allowedRoles: OFFICERS,
    prepare: () => ({ announcementId: randomUUID(), text: 'Shields up on Saturday.', isPinned: true }),
  },
  {
    command: editAnnouncement,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ announcementId: await addAnnouncement(scenario), text: 'Shields up on Friday.' }),
  },
  {
    command: setAnnouncementPinned,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ announcementId: await addAnnouncement(scenario), isPinned: true }),
  },
  {
    command: deleteAnnouncement,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ announcementId: await addAnnouncement(scenario) }),
  },
  {
    command: markAnnouncementsRead,
    allowedRoles: MEMBERS,
    prepare: async (scenario) => ({ announcementIds: [await addAnnouncement(scenario)] }),
  },
] satisfies PermissionCase[];
