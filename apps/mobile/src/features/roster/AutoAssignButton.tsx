import { router } from 'expo-router';
import { t } from 'i18next';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import type { MatchProps } from '../storms/MatchRoute.tsx';

interface AutoAssignButtonProps extends MatchProps {
  readonly variant?: 'primary' | 'secondary';
  readonly fills?: boolean;
}

export function AutoAssignButton({ match, ...buttonProps }: AutoAssignButtonProps): ReactElement {
  return (
    <Button
      label={t('roster.autoAssign')}
      icon={WandSparkles}
      onPress={() => router.push(`/matches/${match.id}/auto-assign`)}
      {...buttonProps}
    />
  );
}
