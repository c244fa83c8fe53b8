import { getHub } from '@alliance/core/hub/hub';
import { listSetupSteps } from '@alliance/core/hub/setupSteps';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionOffer } from '../notifications/PermissionBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { FeaturedCard } from './FeaturedCard.tsx';
import { HubHeader } from './HubHeader.tsx';
import { HubItemSection } from './HubItemSection.tsx';
import { SetupChecklist } from './SetupChecklist.tsx';
import { StatusTiles } from './StatusTiles.tsx';

export const HubScreen = observer(function HubScreen(): ReactElement {
  const { view, actor, clock } = useAlliance();
  const context = { view, actor, currentTime: clock.observeMinute() };
  const { featuredItem, needsYou, comingUp } = getHub(context);
  const setupSteps = listSetupSteps(context);
  const isSettingUp = setupSteps.length > 0;
  return (
    <Screen header={<HubHeader />}>
      {(featuredItem !== undefined || !isSettingUp) && <FeaturedCard item={featuredItem} />}
      {isSettingUp && !featuredItem && <SetupChecklist steps={setupSteps} isHero />}
      {needsYou.length > 0 && <HubItemSection title={t('hub.needsYou')} items={needsYou} showsCount />}
      {needsYou.length === 0 && !isSettingUp && <AllClearCard />}
      <StatusTiles />
      <PermissionOffer />
      {comingUp.length > 0 && <HubItemSection title={t('hub.comingUp')} items={comingUp} />}
      {isSettingUp && featuredItem && <SetupChecklist steps={setupSteps} isHero={false} />}
    </Screen>
  );
});

function AllClearCard(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={t('hub.allClear')}
        subtitle={t('hub.allClearHint')}
        leading={<IconTile icon={CircleCheck} color="success" />}
      />
    </RowGroup>
  );
}
