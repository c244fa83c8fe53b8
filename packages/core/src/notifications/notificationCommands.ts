import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { NOTIFICATION_CATEGORIES } from './categories.ts';
import { mutedCategories } from './tables.ts';

export const setNotificationCategory = defineCommand({
  name: 'setNotificationCategory',
  input: v.object({ category: v.picklist(NOTIFICATION_CATEGORIES), isEnabled: v.boolean() }),
  async execute({ records, actor: { memberId } }, { category, isEnabled }) {
    if (isEnabled) records.delete(mutedCategories, { memberId, category });
    else records.put(mutedCategories, { memberId, category });
  },
});
