import { setMatchTemplate } from '@alliance/core/matchTemplates/templateCommands';
import { OFFICERS, type PermissionCase } from '../permissionCase.ts';

export default [
  {
    command: setMatchTemplate,
    allowedRoles: OFFICERS,
    prepare: () => ({ type: 'desert', team: 'A', startTime: '18:00', opensSignups: true }),
  },
] satisfies PermissionCase[];
