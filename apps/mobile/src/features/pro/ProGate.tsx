import { hasPro } from '@alliance/core/alliance/profile';
import { router } from 'expo-router';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { ProFeatureList } from './ProFeatureList.tsx';
import { PRO_FEATURE_STYLES, PRO_FEATURES, type ProFeature } from './proFeatures.ts';

interface ProGateProps {
  readonly feature: ProFeature;
  /** Pass the header when `children` is a whole screen. Without it, the paywall is one card. */
  readonly screenHeader?: ReactElement;
  readonly children: ReactNode;
}

/** Shows `children` while the alliance has Pro, and the paywall for `feature` otherwise. */
export const ProGate = observer(function ProGate({ feature, screenHeader, children }: ProGateProps): ReactNode {
  const { profile, clock, isLeader } = useAlliance();
  if (hasPro(profile, clock.observeMinute())) return children;
  const openProScreen = (): void => router.push('/pro');

  if (!screenHeader) {
    return (
      <Card>
        <PaywallMessage feature={feature} />
        <Button label={t('pro.seePro')} variant="secondary" onPress={openProScreen} />
      </Card>
    );
  }
  return (
    <Screen header={screenHeader} footer={<Button label={t('pro.seePro')} onPress={openProScreen} />}>
      <HeroCard color="accent">
        <PaywallMessage feature={feature} />
      </HeroCard>
      <Section title={t('pro.alsoIncluded')}>
        <ProFeatureList features={PRO_FEATURES.filter((otherFeature) => otherFeature !== feature)} />
      </Section>
      <Footnote>{t(isLeader ? 'pro.wholeAlliance' : 'pro.leaderDecides')}</Footnote>
    </Screen>
  );
});

function PaywallMessage({ feature }: { readonly feature: ProFeature }): ReactElement {
  return (
    <Column>
      <Row justify="space-between" align="flex-start">
        <IconTile icon={PRO_FEATURE_STYLES[feature].icon} size={44} />
        <Chip label={t('common.pro')} color="accent" icon={Crown} />
      </Row>
      <Column gap={spacing.tiny}>
        <Text role="heading" variant="heading">
          {t(`pro.features.${feature}.lockedTitle`)}
        </Text>
        <Text color="textSecondary">{t(`pro.features.${feature}.message`)}</Text>
      </Column>
    </Column>
  );
}
