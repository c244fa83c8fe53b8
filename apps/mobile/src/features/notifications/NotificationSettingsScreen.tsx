import { MATCH_REMINDER_MINUTES } from '@alliance/core/notifications/alertSources';
import { LOCAL_CATEGORIES, PUSH_CATEGORIES, type NotificationCategory } from '@alliance/core/notifications/categories';
import { isCategoryEnabled } from '@alliance/core/notifications/listAlerts';
import { setNotificationCategory } from '@alliance/core/notifications/notificationCommands';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shield from 'lucide-react-native/icons/shield';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { AlertSwitchRow } from './AlertSwitchRow.tsx';
import { PermissionBanner } from './PermissionBanner.tsx';

const CATEGORY_ICONS: Record<NotificationCategory, { icon: LucideIcon; color: ColorName }> = {
  shield: { icon: Shield, color: 'shield' },
  busterDay: { icon: Crosshair, color: 'danger' },
  armsRace: { icon: Timer, color: 'accent' },
  matchReminder: { icon: Swords, color: 'desert' },
  trainReminder: { icon: TrainFront, color: 'train' },
  eventReminder: { icon: CalendarClock, color: 'success' },
  signups: { icon: CalendarCheck, color: 'canyon' },
  roster: { icon: ClipboardList, color: 'desert' },
  rota: { icon: CalendarDays, color: 'train' },
  announcements: { icon: Megaphone, color: 'accent' },
  membership: { icon: UserPlus, color: 'success' },
};

export const NotificationSettingsScreen = observer(function NotificationSettingsScreen(): ReactElement {
  const { isOfficer } = useAlliance();
  // A member gets one push of this category, the approval, before this screen is reachable.
  const pushCategories = PUSH_CATEGORIES.filter((category) => isOfficer || category !== 'membership');
  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      <PermissionBanner />
      <Section title={t('notifications.local.title')} trailing={t('notifications.local.hint')}>
        <RowGroup>
          {LOCAL_CATEGORIES.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('notifications.push.title')}>
        <RowGroup>
          {pushCategories.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </RowGroup>
        <Footnote>{t('notifications.push.hint')}</Footnote>
      </Section>
    </Screen>
  );
});

const CategoryRow = observer(function CategoryRow({
  category,
}: {
  readonly category: NotificationCategory;
}): ReactElement {
  const alliance = useAlliance();
  return (
    <AlertSwitchRow
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.detail`, { minutes: MATCH_REMINDER_MINUTES })}
      leading={<IconTile {...CATEGORY_ICONS[category]} />}
      value={isCategoryEnabled(alliance.view, alliance.actor.memberId, category)}
      onChange={(isEnabled) => alliance.submit(setNotificationCategory, { category, isEnabled })}
    />
  );
});
