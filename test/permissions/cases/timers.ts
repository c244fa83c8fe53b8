import { setNotificationCategory } from '@alliance/core/notifications/notificationCommands';
import { endShield, logShield, markBusterDay, setShieldReminder } from '@alliance/core/shields/shieldCommands';
import {
  restoreDefaultThemes,
  setPhaseAlert,
  setPhaseAlertLead,
  setPhaseTheme,
  setResetTime,
  setThemeAlert,
} from '@alliance/core/timers/timerCommands';
import { TEST_START_TIME } from '../../support/TestServer.ts';
import { createSelfOrOfficerCases, MEMBERS, OFFICERS, SIGNED_IN, type PermissionCase } from '../permissionCase.ts';

export default [
  { command: setResetTime, allowedRoles: OFFICERS, prepare: () => ({ resetTime: '03:00' }) },
  {
    command: setPhaseTheme,
    allowedRoles: OFFICERS,
    prepare: () => ({ weekdayIndex: 0, phaseIndex: 0, theme: 'hero' }),
  },
  { command: restoreDefaultThemes, allowedRoles: OFFICERS, prepare: () => ({}) },
  { command: setPhaseAlert, allowedRoles: MEMBERS, prepare: () => ({ phaseIndex: 2, isEnabled: true }) },
  { command: setThemeAlert, allowedRoles: MEMBERS, prepare: () => ({ theme: 'drone', isEnabled: true }) },
  { command: setPhaseAlertLead, allowedRoles: MEMBERS, prepare: () => ({ leadMinutes: 5 }) },
  { command: setShieldReminder, allowedRoles: MEMBERS, prepare: () => ({ reminderMinutes: 30 }) },
  { command: markBusterDay, allowedRoles: MEMBERS, prepare: () => ({ gameDay: '2027-01-13', isMarked: true }) },
  { command: setNotificationCategory, allowedRoles: MEMBERS, prepare: () => ({ category: 'rota', isEnabled: false }) },
  ...createSelfOrOfficerCases(logShield, (memberId) => ({ memberId, startsAt: TEST_START_TIME, durationHours: 8 })),
  ...createSelfOrOfficerCases(endShield, async (memberId, { leader }) => {
    await leader.execute(logShield, { memberId, startsAt: TEST_START_TIME, durationHours: 8 });
    return { memberId, endedAt: TEST_START_TIME };
  }),
  {
    route: 'PUT /users/:userId/push-token',
    variant: 'own',
    allowedRoles: SIGNED_IN,
    prepare: ({ caller }) => ({
      path: `/users/${caller.id}/push-token`,
      body: { pushToken: `ExponentPushToken[${caller.id}]` },
    }),
  },
  {
    route: 'PUT /users/:userId/push-token',
    variant: 'of another user',
    allowedRoles: [],
    prepare: ({ leader }) => ({ path: `/users/${leader.id}/push-token`, body: { pushToken: null } }),
  },
] satisfies PermissionCase[];
