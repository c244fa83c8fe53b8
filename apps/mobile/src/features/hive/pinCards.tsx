import { formatCoordinates } from '@alliance/core/hive/coordinates';
import { deleteHivePin } from '@alliance/core/hive/hiveCommands';
import { findMarker, type Surface } from '@alliance/core/hive/surface';
import { hivePins, type HivePin } from '@alliance/core/hive/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Pointer from 'lucide-react-native/icons/pointer';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import { getPinName } from './pinText.ts';
import type { Placement } from './usePinPlacement.ts';

interface PinCardProps {
  readonly pin: HivePin;
  readonly surface: Surface;
  readonly onMove: () => void;
}

export const PinCard = observer(function PinCard({ pin, surface, onMove }: PinCardProps): ReactElement {
  const alliance = useAlliance();
  const copyText = useCopyText();
  const { confirm, showMenu } = useDialogs();
  const name = getPinName(alliance.view, pin);
  const coordinates = pin.coordinates && formatCoordinates(pin.coordinates);
  const notes = [
    pin.label !== name && pin.label,
    !findMarker(surface, pin.id) && t(`hive.notOnSurface.${surface.kind}`),
  ];
  const note = notes.filter(Boolean).join(' · ');

  async function confirmRemoval(): Promise<void> {
    const title = t('hive.removeTitle', { name });
    if (await confirm({ title, confirmLabel: t('hive.remove'), isDestructive: true })) {
      await alliance.submit(deleteHivePin, { pinId: pin.id });
    }
  }

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        { label: t('hive.move'), detail: t('hive.moveDetail'), icon: Move, onPress: onMove },
        { label: t('common.edit'), icon: Pencil, onPress: () => router.push(`/hive/pins/${pin.id}`) },
        { label: t('hive.remove'), icon: Trash, isDestructive: true, onPress: confirmRemoval },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Column gap={0} fills aria-live="polite">
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <PendingChip isPending={alliance.view.isPending(hivePins, pin)}>
              {pin.memberId === alliance.actor.memberId && <Chip label={t('common.you')} color="accent" />}
            </PendingChip>
          </Row>
          <Text variant="heading" color={coordinates ? 'textPrimary' : 'textMuted'}>
            {coordinates ?? t('hive.noCoordinates')}
          </Text>
          {note !== '' && (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          )}
        </Column>
        {coordinates !== null && (
          <IconButton icon={Copy} label={t('hive.copyCoordinates')} onPress={() => copyText(coordinates)} />
        )}
        {alliance.isOfficer && <IconButton icon={Ellipsis} label={t('hive.pinActions')} onPress={openMenu} />}
      </Row>
    </Card>
  );
});

export const NoOwnPinCard = observer(function NoOwnPinCard(): ReactElement {
  const hint = useAlliance().isOfficer ? t('hive.noOwnPinForOfficer') : t('hive.noOwnPinForMember');
  return <HintCard icon={MapPinOff} color="textSecondary" title={t('hive.noOwnPin')} hint={hint} />;
});

export const PlacementCard = observer(function PlacementCard({
  placement,
}: {
  readonly placement: Placement;
}): ReactElement {
  const { view } = useAlliance();
  const card = { icon: Pointer, color: 'accent', hint: t('hive.placing.hint') } as const;
  switch (placement.type) {
    case 'newPin':
      return <HintCard {...card} title={t('hive.placing.newPin')} />;
    case 'member':
      return <HintCard {...card} title={t('hive.placing.named', { name: placement.member.name })} />;
    case 'move': {
      const title = t('hive.placing.named', { name: getPinName(view, placement.pin) });
      return <HintCard {...card} title={title} hint={t('hive.placing.swapHint')} />;
    }
  }
});

interface HintCardProps {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly title: string;
  readonly hint: string;
}

function HintCard({ icon, color, title, hint }: HintCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap={spacing.card}>
        <IconTile icon={icon} color={color} />
        <Column gap={2} fills aria-live="polite">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

// The cards share a height, so that the map above keeps its size when one replaces another.
const styles = StyleSheet.create({
  card: { minHeight: 86, justifyContent: 'center', paddingVertical: spacing.small },
  name: { flexShrink: 1 },
});
