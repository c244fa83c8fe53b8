import type { HubItem } from '@alliance/core/hub/hub';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { describeHubItem } from './describeHubItem.ts';

/** More rows would push the member's own shield and goal out of reach. */
const COLLAPSED_ITEM_COUNT = 6;

interface HubItemSectionProps {
  readonly title: string;
  readonly items: readonly HubItem[];
  readonly showsCount?: boolean;
}

export function HubItemSection({ title, items, showsCount }: HubItemSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Section title={title} trailing={showsCount ? items.length : undefined}>
      <RowGroup>
        {visibleItems.map((item) => (
          <HubItemRow key={`${item.type}/${item.key}`} item={item} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t('hub.showMore', { count: hiddenCount })}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const HubItemRow = observer(function HubItemRow({ item }: { readonly item: HubItem }): ReactElement {
  const alliance = useAlliance();
  const context = { alliance, services: useServices(), currentTime: alliance.clock.observeMinute() };
  const { title, subtitle, icon, color, href, isPending, action } = describeHubItem(item, context);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} color={color} />}
      trailing={isPending && <PendingChip isPending />}
      action={
        action && (
          <Button label={action.label} accessibilityLabel={action.accessibilityLabel} isSmall onPress={action.run} />
        )
      }
      onPress={() => router.navigate(href)}
    />
  );
});
