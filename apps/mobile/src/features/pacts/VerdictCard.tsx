import type { PactSearch, PactVerdict } from '@alliance/core/pacts/searchPacts';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Search from 'lucide-react-native/icons/search';
import Swords from 'lucide-react-native/icons/swords';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

const VERDICT_STYLES: Record<PactVerdict, { icon: LucideIcon; color: ColorName }> = {
  protected: { icon: Ban, color: 'danger' },
  ownAlliance: { icon: Users, color: 'shield' },
  similar: { icon: TriangleAlert, color: 'accent' },
  notTag: { icon: Search, color: 'textSecondary' },
  ended: { icon: Swords, color: 'success' },
  noPact: { icon: Swords, color: 'success' },
};

export const VerdictCard = observer(function VerdictCard({ search }: { readonly search: PactSearch }): ReactElement {
  const { profile, isOffline } = useAlliance();
  const { verdict, decidingPact } = search;
  const { icon, color } = VERDICT_STYLES[verdict];
  const tag = decidingPact?.tag ?? search.tag;
  const server = decidingPact ? (decidingPact.server ?? profile.server) : search.server;
  const subject = server === null ? t('pacts.tag', { tag }) : t('pacts.tagOnServer', { tag, server });
  const allowsAttack = verdict === 'ended' || verdict === 'noPact';
  return (
    <HeroCard color={color}>
      <Column gap={spacing.small} accessible aria-live="polite">
        <Row gap={spacing.card}>
          <IconTile icon={icon} color={color} size={52} />
          <Column fills>
            <Text variant={verdict === 'notTag' || verdict === 'similar' ? 'title' : 'hero'} color={color}>
              {t(`pacts.verdicts.${verdict}.title`)}
            </Text>
          </Column>
        </Row>
        <Text variant="bodyStrong">{t(`pacts.verdicts.${verdict}.message`, { subject })}</Text>
      </Column>
      {verdict === 'protected' && decidingPact?.terms ? (
        <Text variant="caption" color="textSecondary">
          {decidingPact.terms}
        </Text>
      ) : null}
      {allowsAttack && isOffline && (
        <Text variant="caption" color="accent">
          {t('pacts.offlineVerdict')}
        </Text>
      )}
    </HeroCard>
  );
});
