import { requirePostgres } from '../dev/localDatabase.ts';
import { requireChromium } from './browser/chromium.ts';

await requirePostgres();
requireChromium();
