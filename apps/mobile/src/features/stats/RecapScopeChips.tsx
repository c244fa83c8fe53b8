import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ChoiceChips } from '../../ui/choices.tsx';

const RECAP_SCOPES = ['mine', 'alliance'] as const;
export type RecapScope = (typeof RECAP_SCOPES)[number];

export function parseRecapScope(text: unknown): RecapScope {
  return RECAP_SCOPES.find((scope) => scope === text) ?? 'mine';
}

interface RecapScopeChipsProps {
  readonly scope: RecapScope;
  readonly onChange: (scope: RecapScope) => void;
}

export function RecapScopeChips({ scope, onChange }: RecapScopeChipsProps): ReactElement {
  const options = RECAP_SCOPES.map((value) => ({ value, label: t(`stats.recap.scopes.${value}`) }));
  return <ChoiceChips label={t('stats.recap.scope')} options={options} value={scope} onChange={onChange} />;
}
