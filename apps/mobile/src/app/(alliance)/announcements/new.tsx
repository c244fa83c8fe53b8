import type { ReactElement } from 'react';
import { AnnouncementForm } from '../../../features/announcements/AnnouncementForm.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <AnnouncementForm />
    </OfficersOnly>
  );
}
