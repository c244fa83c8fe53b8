import { applyRingLayout } from '@alliance/core/hive/hiveCommands';
import { createRingLayout, sortMembersForRings } from '@alliance/core/hive/ringLayout';
import { CoordinateTextSchema, GAP_TILE_COUNTS, type RingLayoutInput } from '@alliance/core/hive/schemas';
import { createGridSurface, getHiveCenter } from '@alliance/core/hive/surface';
import { hivePins, type Point } from '@alliance/core/hive/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Field } from '../../ui/TextField.tsx';
import { radii } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { CoordinateFields } from './CoordinateFields.tsx';
import { HiveCanvas } from './HiveCanvas.tsx';
import { useMapViewport } from './useMapViewport.ts';

const GuardFormSchema = v.object({ x: CoordinateTextSchema, y: CoordinateTextSchema });

export const RingLayoutScreen = observer(function RingLayoutScreen(): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const pins = alliance.view.list(hivePins);
  const storedGuard = pins.find((pin) => pin.isGuard)?.coordinates;
  const [gapTileCount, setGapTileCount] = useState<RingLayoutInput['gapTileCount']>(0);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(GuardFormSchema),
    defaultValues: { x: String(storedGuard?.x ?? ''), y: String(storedGuard?.y ?? '') },
  });
  const typedGuard = v.safeParse(GuardFormSchema, useWatch({ control }));
  const memberIds = sortMembersForRings(alliance.activeMembers).map(({ id }) => id);

  function createInput(guardCoordinates: Point, createPinId: (key: string) => string): RingLayoutInput {
    const placements = memberIds.map((memberId) => ({ memberId, pinId: createPinId(memberId) }));
    return { guardCoordinates, gapTileCount, guardPinId: createPinId('guard'), placements };
  }

  // The preview's ids only serve as React keys, so they must be stable between renders.
  const previewInput = createInput(typedGuard.success ? typedGuard.output : getHiveCenter(pins), (key) => key);
  const surface = createGridSurface(createRingLayout(pins, previewInput));
  const viewport = useMapViewport(surface);

  const applyLayout = handleSubmit(async (guardCoordinates) => {
    const replacesCoordinates = pins.some((pin) => pin.memberId !== null && pin.coordinates !== null);
    const question = {
      title: t('hive.layout.replaceTitle'),
      message: t('hive.layout.replaceMessage'),
      confirmLabel: t('hive.layout.replace'),
      isDestructive: true,
    };
    if (replacesCoordinates && !(await confirm(question))) return;
    const input = createInput(guardCoordinates, () => alliance.createId());
    if (await alliance.submit(applyRingLayout, input)) goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t('hive.layout.title')} subtitle={t('hive.layout.subtitle')} />}
      footer={<Button label={t('hive.layout.apply', { count: memberIds.length })} onPress={applyLayout} />}
    >
      <CoordinateFields
        control={control}
        fields={[
          { name: 'x', label: t('hive.layout.guardX') },
          { name: 'y', label: t('hive.layout.guardY') },
        ]}
      />
      <Field label={t('hive.layout.gap')}>
        <SegmentedControl
          label={t('hive.layout.gap')}
          options={GAP_TILE_COUNTS.map((count) => ({ value: count, label: t('hive.layout.gapOption', { count }) }))}
          value={gapTileCount}
          onChange={setGapTileCount}
        />
      </Field>
      <View style={styles.preview}>
        <HiveCanvas surface={surface} viewport={viewport} ownMemberId={alliance.actor.memberId} />
      </View>
      <Footnote>{t('hive.layout.hint')}</Footnote>
    </Screen>
  );
});

const styles = StyleSheet.create({ preview: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' } });
