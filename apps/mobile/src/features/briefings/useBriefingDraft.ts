import { MAX_BRIEFING_LENGTH } from '@alliance/core/game/storms';
import { setBriefing } from '@alliance/core/storms/matchCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import * as v from 'valibot';
import { useAlliance } from '../shell/contexts.ts';
import { useLengthLimit } from './useLengthLimit.ts';

/** `baseText` is the briefing as it was saved when editing began. */
const DraftSchema = v.object({ text: v.string(), baseText: v.string() });

export interface BriefingDraft {
  readonly text: string;
  readonly hasChanges: boolean;
  /** Whether the saved briefing has changed since editing began. */
  readonly hasConflict: boolean;
  readonly setText: (editedText: string) => void;
  readonly save: () => Promise<void>;
  readonly discard: () => void;
}

/** Stores every keystroke on the phone, so the text survives a change of tab, a restart and another officer's save. */
export function useBriefingDraft(match: StormMatch): BriefingDraft {
  const alliance = useAlliance();
  const limitLength = useLengthLimit(MAX_BRIEFING_LENGTH);
  const draftKey = `briefing:${match.id}`;
  const storedDraft = alliance.drafts.get(draftKey, DraftSchema);
  const { text, baseText } = storedDraft ?? { text: match.briefing, baseText: match.briefing };
  const hasChanges = text !== match.briefing;
  const discard = (): void => alliance.drafts.delete(draftKey);

  function setText(editedText: string): void {
    const limitedText = limitLength(text, editedText);
    if (limitedText === match.briefing) discard();
    else alliance.drafts.set(draftKey, { text: limitedText, baseText });
  }

  async function save(): Promise<void> {
    if (!(await alliance.submit(setBriefing, { matchId: match.id, briefing: text }))) return;
    // Typing may have continued while the command was being stored.
    const latestText = alliance.drafts.get(draftKey, DraftSchema)?.text ?? text;
    if (latestText === text) discard();
    else alliance.drafts.set(draftKey, { text: latestText, baseText: text });
  }

  return { text, hasChanges, hasConflict: hasChanges && baseText !== match.briefing, setText, save, discard };
}
