import { router } from 'expo-router';
import { t } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import type { MatchProps } from '../storms/MatchRoute.tsx';

export function SharePlanButton({ match }: MatchProps): ReactElement {
  return (
    <IconButton icon={Share} label={t('plans.share.title')} onPress={() => router.push(`/matches/${match.id}/share`)} />
  );
}
