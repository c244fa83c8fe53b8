import { t } from 'i18next';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { listExerciseMenuItems } from './exerciseEventItems.tsx';

export const NoExercises = observer(function NoExercises(): ReactElement {
  const { isOfficer } = useAlliance();
  const { showMenu } = useDialogs();
  const label = t('exercises.add');
  return (
    <EmptyState
      icon={Target}
      color="shield"
      title={t('exercises.noEvents.title')}
      message={t(isOfficer ? 'exercises.noEvents.officer' : 'exercises.noEvents.member')}
    >
      {isOfficer && <Button label={label} onPress={() => showMenu({ title: label, items: listExerciseMenuItems() })} />}
    </EmptyState>
  );
});
