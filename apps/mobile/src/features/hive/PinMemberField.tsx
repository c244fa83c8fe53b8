import { hivePins } from '@alliance/core/hive/tables';
import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Field } from '../../ui/TextField.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';

interface PinMemberFieldProps {
  /** The pin being edited, whose member stays on offer. */
  readonly pinId: string | undefined;
  readonly value: string | null;
  readonly onChange: (memberId: string | null) => void;
}

/** Chooses among the members who have no other pin. */
export const PinMemberField = observer(function PinMemberField(props: PinMemberFieldProps): ReactElement {
  const { pinId, value, onChange } = props;
  const { view, activeMembers } = useAlliance();
  const [isPicking, setIsPicking] = useState(false);
  const member = activeMembers.find(({ id }) => id === value);
  const otherPins = view.list(hivePins).filter(({ id }) => id !== pinId);
  const openPicker = (): void => setIsPicking(true);

  function clearMember(): void {
    setIsPicking(false);
    onChange(null);
  }

  return (
    <Field label={t('hive.form.member')}>
      <RowGroup>
        {member ? (
          <MemberRow member={member} onPress={openPicker} />
        ) : (
          <ListRow title={t('hive.form.chooseMember')} leading={<IconTile icon={UserPlus} />} onPress={openPicker} />
        )}
      </RowGroup>
      {isPicking && (
        <MemberPicker
          title={t('hive.list.unpinned')}
          members={activeMembers.filter(({ id }) => !otherPins.some((pin) => pin.memberId === id))}
          header={
            <RowGroup>
              <ListRow
                title={t('hive.form.nobody')}
                subtitle={t('hive.form.nobodyDetail')}
                leading={<IconTile icon={Flag} color="train" />}
                onPress={clearMember}
              />
            </RowGroup>
          }
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
});
