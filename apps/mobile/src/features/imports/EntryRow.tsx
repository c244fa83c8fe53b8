import type { PreviewEntry } from '@alliance/core/imports/previewImport';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs, type MenuItem } from '../../ui/dialogs.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { describeEntry, describeRank } from './entryText.ts';
import type { ImportDraft } from './ImportDraft.ts';

interface EntryRowProps {
  readonly draft: ImportDraft;
  readonly entry: PreviewEntry;
  readonly onChooseMember: () => void;
}

/** One player of the preview. A tap offers the decisions that fit. */
export function EntryRow({ draft, entry, onChooseMember }: EntryRowProps): ReactElement {
  const { showMenu } = useDialogs();
  const { key, name, status, member, suggestion } = entry;

  function listMenuItems(): (MenuItem | false)[] {
    if (draft.choices.decisions.has(key)) {
      return [{ label: t('imports.preview.menu.undo'), icon: Undo2, onPress: () => draft.decide(key, null) }];
    }
    const addPlayer = (): void => draft.decide(key, { type: 'add' });
    return [
      suggestion !== null && {
        label: t('imports.preview.menu.isSuggestion', { name: suggestion.name }),
        icon: Check,
        onPress: () => draft.decide(key, { type: 'link', memberId: suggestion.id }),
      },
      member === null && { label: t('imports.preview.menu.choose'), icon: Search, onPress: onChooseMember },
      status === 'unmatched' && { label: t('imports.preview.menu.add'), icon: UserPlus, onPress: addPlayer },
      member?.status === 'left' &&
        !entry.isReturning && { label: t('imports.preview.menu.restore'), icon: UserPlus, onPress: addPlayer },
      { label: t('imports.preview.menu.skip'), icon: SkipForward, onPress: () => draft.decide(key, { type: 'skip' }) },
    ];
  }

  const chipLabel = status === 'unmatched' ? t('imports.preview.decide') : describeRank(entry);
  return (
    <MemberRow
      member={member ?? { name }}
      subtitle={describeEntry(entry)}
      trailing={chipLabel && <Chip label={chipLabel} color={status === 'unmatched' ? 'accent' : 'textSecondary'} />}
      onPress={() => showMenu({ title: name, items: listMenuItems() })}
    />
  );
}
