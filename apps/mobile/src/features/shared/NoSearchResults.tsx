import { t } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';

export function NoSearchResults({ query }: { readonly query: string }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      color="textSecondary"
      title={t('common.noMatchingMember', { query })}
      message={t('common.noMatchingMemberHint')}
    />
  );
}
