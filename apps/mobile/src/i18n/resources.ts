import { authText } from '../features/auth/text.ts';
import { eventsText } from '../features/events/text.ts';
import { proText } from '../features/pro/text.ts';
import { shellText } from '../features/shell/text.ts';
import { statsText } from '../features/stats/text.ts';
import { stormsText } from '../features/storms/text.ts';
import { commandText } from './commandText.ts';
import { commonText, timeText } from './commonText.ts';
import { refusalText } from './refusalText.ts';
import { validationText } from './validationText.ts';

export const translation = {
  auth: authText,
  commands: commandText,
  common: commonText,
  events: eventsText,
  pro: proText,
  refusals: refusalText,
  shell: shellText,
  stats: statsText,
  storms: stormsText,
  time: timeText,
  validation: validationText,
} as const;
