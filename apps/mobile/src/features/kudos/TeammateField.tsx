import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Field } from '../../ui/TextField.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';

interface TeammateFieldProps {
  readonly teammates: readonly Member[];
  readonly value: Member | undefined;
  readonly hasError: boolean;
  readonly onChange: (member: Member) => void;
}

export function TeammateField({ teammates, value, hasError, onChange }: TeammateFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  return (
    <Field label={t('kudos.send.teammate')} error={hasError ? t('kudos.send.chooseError') : undefined}>
      <RowGroup>
        {value ? (
          <MemberRow
            member={value}
            subtitle={value.hasAccount ? undefined : t('kudos.send.noAccount')}
            onPress={openPicker}
          />
        ) : (
          <ListRow
            title={t('kudos.send.choose')}
            leading={<IconTile icon={UserSearch} color="kudos" />}
            onPress={openPicker}
          />
        )}
      </RowGroup>
      {isPicking && (
        <MemberPicker
          title={t('kudos.send.choose')}
          members={teammates}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
