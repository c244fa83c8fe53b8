import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import type { ScoreCategory } from '@alliance/core/scores/tables';
import type { MatchMvp } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { formatMvpNames } from './summaryText.ts';

const TILES: Partial<Record<ScoreCategory, { icon: LucideIcon; color: ColorName }>> = {
  battle: { icon: Swords, color: 'desert' },
  assist: { icon: HeartHandshake, color: 'train' },
  strategy: { icon: MapPinned, color: 'shield' },
};

export function MvpSection({ mvps }: { readonly mvps: readonly MatchMvp[] }): ReactElement | null {
  if (mvps.length === 0) return null;
  return (
    <Section title={t('results.mvp', { count: mvps.length })}>
      <RowGroup>
        {mvps.map((mvp) => (
          <ListRow
            key={mvp.category}
            title={formatMvpNames(mvp)}
            subtitle={t('results.mvpShare', {
              category: t(`scores.categories.${mvp.category}`),
              percent: Math.round(mvp.share * 100),
            })}
            leading={<IconTile icon={Crown} {...TILES[mvp.category]} />}
            trailing={<Text variant="number">{formatCompactAmount(mvp.value)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
