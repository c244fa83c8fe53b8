import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheet } from './BottomSheet.tsx';
import { Button } from './Button.tsx';
import { IconTile } from './IconTile.tsx';
import { ListRow } from './ListRow.tsx';
import { spacing } from './theme.ts';

export interface MenuItem {
  readonly label: string;
  /** For a disabled item, the reason. */
  readonly detail?: string;
  readonly icon: LucideIcon;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => unknown;
}

interface Heading {
  readonly title: string;
  readonly message?: string;
}

interface Dialogs {
  /** Resolves with whether the player confirmed. */
  readonly confirm: (
    options: Heading & { confirmLabel: string; cancelLabel?: string; isDestructive?: boolean },
  ) => Promise<boolean>;
  /** Items that are `false` are left out. */
  readonly showMenu: (options: Heading & { items: readonly (MenuItem | false)[] }) => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs was called outside DialogHost');
  return dialogs;
}

export function DialogHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const dialogs = useMemo(() => createDialogs(setDialog), []);
  return (
    <DialogsContext value={dialogs}>
      {/* Without `collapsable`, hiding this view would create it natively and reparent the whole navigator. */}
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog}
    </DialogsContext>
  );
}

function createDialogs(setDialog: (dialog: ReactElement | null) => void): Dialogs {
  const close = (): void => setDialog(null);
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) =>
      new Promise((resolve) => {
        function answer(isConfirmed: boolean): void {
          close();
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        setDialog(
          <BottomSheet title={title} message={message} onClose={() => answer(false)}>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
          </BottomSheet>,
        );
      }),

    showMenu: ({ title, message, items }) => {
      Keyboard.dismiss();
      setDialog(
        <BottomSheet title={title} message={message} onClose={close}>
          <View style={styles.menu}>
            {items.map((item) => item && <MenuRow key={item.label} item={item} onClose={close} />)}
          </View>
          <Button label={t('common.cancel')} variant="secondary" onPress={close} />
        </BottomSheet>,
      );
    },
  };
}

function MenuRow({ item, onClose }: { readonly item: MenuItem; readonly onClose: () => void }): ReactElement {
  return (
    <ListRow
      title={item.label}
      titleColor={item.isDestructive ? 'danger' : undefined}
      subtitle={item.detail}
      leading={<IconTile icon={item.icon} color={item.isDestructive ? 'danger' : 'textSecondary'} />}
      isDisabled={item.isDisabled}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, menu: { marginHorizontal: -spacing.card } });
