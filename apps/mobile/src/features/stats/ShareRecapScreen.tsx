import type { CalendarDate } from '@alliance/core/time/calendar';
import { router } from 'expo-router';
import { t } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, type ViewHandle } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Footer, ScreenFrame, ScrollArea } from '../../ui/Screen.tsx';
import { colors, spacing } from '../../ui/theme.ts';
import { RecapPoster } from './RecapPoster.tsx';
import { RecapScopeChips, type RecapScope } from './RecapScopeChips.tsx';
import { useRecapParams } from './useRecapParams.ts';
import { WeeksGate } from './WeeksGate.tsx';

export const ShareRecapScreen = observer(function ShareRecapScreen(): ReactElement {
  const { week, scope } = useRecapParams();
  const header = (
    <>
      <StackHeader title={t('stats.share.title')} />
      <RecapScopeChips scope={scope} onChange={(newScope) => router.setParams({ scope: newScope })} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <WeeksGate weeks={[week]} isPadded>
        <SharePreview week={week} scope={scope} />
      </WeeksGate>
    </ScreenFrame>
  );
});

function SharePreview({ week, scope }: { readonly week: CalendarDate; readonly scope: RecapScope }): ReactElement {
  const { sharing, showToast } = useServices();
  const posterRef = useRef<ViewHandle>(null);
  function sharePoster(): Promise<void> {
    return sharing
      .shareView(posterRef, `recap-${week}`)
      .catch(() => showToast({ kind: 'error', title: t('stats.share.failed') }));
  }
  return (
    <>
      <ScrollArea>
        <View ref={posterRef} collapsable={false} style={styles.poster}>
          <RecapPoster week={week} scope={scope} />
        </View>
      </ScrollArea>
      <Footer>
        <Button label={t('stats.share.button')} icon={Share} onPress={sharePoster} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // The captured image needs its own margin and background. Its rows are a picture, not links.
  poster: {
    marginHorizontal: -spacing.screen,
    padding: spacing.screen,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
