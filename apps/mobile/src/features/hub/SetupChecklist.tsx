import type { SetupStep } from '@alliance/core/hub/setupSteps';
import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Swords from 'lucide-react-native/icons/swords';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

const STEP_LINKS: Record<SetupStep['name'], { icon: LucideIcon; color: ColorName; href: Href }> = {
  addMembers: { icon: Users, color: 'shield', href: '/import' },
  invite: { icon: Send, color: 'accent', href: '/alliance' },
  scheduleMatch: { icon: Swords, color: 'desert', href: '/matches/new' },
  planTrain: { icon: TrainFront, color: 'train', href: '/train' },
};

interface SetupChecklistProps {
  readonly steps: readonly SetupStep[];
  /** False when the screen has another hero card. */
  readonly isHero: boolean;
}

export const SetupChecklist = observer(function SetupChecklist({ steps, isHero }: SetupChecklistProps): ReactElement {
  const { profile } = useAlliance();
  const doneCount = steps.filter((step) => step.isDone).length;
  const content = (
    <>
      <Text variant="label" color="accent">
        {t('hub.setup.label', { name: profile.name })}
      </Text>
      <Text variant="title">{t('hub.setup.progress', { doneCount, count: steps.length })}</Text>
      <ProgressBar fraction={doneCount / steps.length} />
      <View style={styles.steps}>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} />
        ))}
      </View>
    </>
  );
  return isHero ? <HeroCard color="accent">{content}</HeroCard> : <Card>{content}</Card>;
});

function StepRow({ step: { name, isDone } }: { readonly step: SetupStep }): ReactElement {
  const { icon, color, href } = STEP_LINKS[name];
  return (
    <ListRow
      title={t(`hub.setup.${name}.title`)}
      titleColor={isDone ? 'textSecondary' : undefined}
      subtitle={isDone ? t('hub.setup.done') : t(`hub.setup.${name}.detail`)}
      leading={isDone ? <IconTile icon={Check} color="success" /> : <IconTile icon={icon} color={color} />}
      onPress={isDone ? undefined : () => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create({ steps: { marginHorizontal: -spacing.screen, marginBottom: -spacing.small } });
