import { addHivePin, editHivePin } from '@alliance/core/hive/hiveCommands';
import { CoordinateTextSchema, ImagePositionSchema, PinLabelSchema } from '@alliance/core/hive/schemas';
import { hivePins, type HivePin } from '@alliance/core/hive/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import { CoordinateFields } from './CoordinateFields.tsx';
import { PinMemberField } from './PinMemberField.tsx';

const OptionalCoordinateSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(CoordinateTextSchema),
);

const PinFormSchema = v.pipe(
  v.object({
    isGuard: v.boolean(),
    memberId: v.nullable(v.string()),
    label: PinLabelSchema,
    x: OptionalCoordinateSchema,
    y: OptionalCoordinateSchema,
  }),
  v.forward(
    v.check(({ isGuard, memberId, label }) => isGuard || memberId !== null || label !== '', 'pinUnnamed'),
    ['label'],
  ),
  v.forward(
    v.check(({ x, y }) => x !== null || y === null, 'required'),
    ['x'],
  ),
  v.forward(
    v.check(({ x, y }) => y !== null || x === null, 'required'),
    ['y'],
  ),
);

/** `x` and `y` are the coordinates of a tap on the grid; `left` and `top` are the position of a tap on the image. */
type NewPinParameters = { x?: string; y?: string; left?: string; top?: string };

export const EditPinScreen = observer(function EditPinScreen(): ReactElement {
  const { pinId } = useLocalSearchParams<{ pinId: string }>();
  const pin = useAlliance().view.get(hivePins, { id: pinId });
  if (!pin) return <NotFoundScreen title={t('hive.form.goneTitle')} message={t('hive.form.goneMessage')} />;
  return <PinFormScreen pin={pin} />;
});

/** Adds a pin when `pin` is omitted. */
export function PinFormScreen({ pin }: { readonly pin?: HivePin }): ReactElement {
  const alliance = useAlliance();
  const parameters = useLocalSearchParams<NewPinParameters>();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(PinFormSchema),
    defaultValues: {
      isGuard: pin?.isGuard ?? false,
      memberId: pin?.memberId ?? null,
      label: pin?.label ?? '',
      x: String(pin?.coordinates?.x ?? parameters.x ?? ''),
      y: String(pin?.coordinates?.y ?? parameters.y ?? ''),
    },
  });
  const { field: memberField } = useController({ control, name: 'memberId' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const savePin = handleSubmit(async ({ memberId, label, x, y }) => {
    const details = { memberId, label, coordinates: x === null || y === null ? null : { x, y } };
    const position = { x: Number(parameters.left), y: Number(parameters.top) };
    const imagePosition = v.is(ImagePositionSchema, position) ? position : null;
    const isTaken = pin
      ? await alliance.submit(editHivePin, { pinId: pin.id, details })
      : await alliance.submit(addHivePin, { pinId: alliance.createId(), details, imagePosition });
    if (isTaken) leaveScreen(goBack);
  });

  const title = pin ? t('hive.form.editTitle') : t('hive.form.newTitle');
  return (
    <Screen
      header={<StackHeader title={title} subtitle={pin?.isGuard ? t('hive.guard') : undefined} />}
      footer={<Button label={t('common.save')} onPress={savePin} />}
    >
      {!pin?.isGuard && <PinMemberField pinId={pin?.id} value={memberField.value} onChange={memberField.onChange} />}
      <FormTextField control={control} name="label" label={t('hive.form.label')} hint={t('hive.form.labelHint')} />
      <CoordinateFields
        control={control}
        fields={[
          { name: 'x', label: t('hive.form.x') },
          { name: 'y', label: t('hive.form.y') },
        ]}
      />
      <Footnote>{t('hive.form.coordinatesHint')}</Footnote>
    </Screen>
  );
}
