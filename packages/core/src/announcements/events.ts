/** Emitted once for an announcement. An edit emits nothing. */
export type AnnouncementEvent = { type: 'announcementPosted'; announcementId: string };
