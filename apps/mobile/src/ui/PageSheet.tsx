import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import { StackHeader } from './headers.tsx';
import { ScreenDefaultsContext, ScreenFrame } from './Screen.tsx';

const NO_DEFAULTS = {};

interface PageSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A control under the title, such as a search field. */
  readonly toolbar?: ReactNode;
  readonly onClose: () => void;
  /** As for `ScreenFrame`. */
  readonly children: ReactNode;
}

/** The platform's full-height sheet, for pickers. Render it only while it is open. Dialogs appear underneath it. */
export function PageSheet({ title, subtitle, toolbar, onClose, children }: PageSheetProps): ReactElement {
  const header = (
    <>
      <StackHeader
        title={title}
        subtitle={subtitle}
        leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      />
      {toolbar}
    </>
  );
  return (
    <Modal aria-label={title} animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <SafeAreaProvider>
        <ScreenDefaultsContext value={NO_DEFAULTS}>
          <ScreenFrame header={header}>{children}</ScreenFrame>
        </ScreenDefaultsContext>
      </SafeAreaProvider>
    </Modal>
  );
}
