import { formatCoordinates } from '@alliance/core/hive/coordinates';
import { hivePins, type HivePin } from '@alliance/core/hive/tables';
import { searchMembers } from '@alliance/core/members/names';
import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { NoSearchResults } from '../shared/NoSearchResults.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import { describePin, getPinName, sortPins } from './pinText.ts';

interface PinListSheetProps {
  readonly onSelectPin: (pin: HivePin) => void;
  /** Officers only: `member` has no pin. */
  readonly onPlaceMember: (member: Member) => void;
  readonly onClose: () => void;
}

/** The map as a searchable list, which also reaches every pin without a gesture. */
export const PinListSheet = observer(function PinListSheet(props: PinListSheetProps): ReactElement {
  const { onSelectPin, onPlaceMember, onClose } = props;
  const { view, activeMembers, isOfficer } = useAlliance();
  const [query, setQuery] = useState('');
  const pins = sortPins(view, view.list(hivePins));
  const matchingMembers = searchMembers(activeMembers, query);
  const matchingPins = pins.filter(
    (pin) =>
      matchingMembers.some(({ id }) => id === pin.memberId) ||
      `${getPinName(view, pin)} ${pin.label}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  const unpinnedMembers = matchingMembers.filter(({ id }) => !pins.some((pin) => pin.memberId === id));
  const pinSection = { key: 'pins', title: t('hive.list.pins'), trailing: matchingPins.length, items: matchingPins };
  const memberSection = {
    key: 'members',
    title: t('hive.list.unpinned'),
    trailing: unpinnedMembers.length,
    items: unpinnedMembers,
  };

  function renderItem(item: HivePin | Member): ReactElement {
    if ('isGuard' in item) return <PinRow pin={item} onPress={() => onSelectPin(item)} />;
    if (!isOfficer) return <MemberRow member={item} />;
    return <MemberRow member={item} subtitle={t('hive.list.place')} onPress={() => onPlaceMember(item)} />;
  }

  return (
    <PageSheet
      title={t('hive.allPins')}
      onClose={onClose}
      toolbar={<SearchField label={t('hive.list.search')} value={query} onChange={setQuery} />}
    >
      <SectionedList<HivePin | Member>
        sections={isOfficer ? [memberSection, pinSection] : [pinSection, memberSection]}
        getKey={({ id }) => id}
        renderItem={renderItem}
        empty={<NoSearchResults query={query} />}
      />
    </PageSheet>
  );
});

const PinRow = observer(function PinRow({
  pin,
  onPress,
}: {
  readonly pin: HivePin;
  readonly onPress: () => void;
}): ReactElement {
  const copyText = useCopyText();
  const name = getPinName(useAlliance().view, pin);
  const { coordinates } = pin;
  const landmarkTile = pin.isGuard ? <IconTile icon={Crown} color="danger" /> : <IconTile icon={Flag} color="train" />;
  return (
    <ListRow
      title={name}
      subtitle={describePin(pin)}
      leading={pin.memberId === null ? landmarkTile : <Avatar name={name} />}
      action={
        coordinates && (
          <IconButton
            icon={Copy}
            label={t('hive.list.copy', { name })}
            onPress={() => copyText(formatCoordinates(coordinates))}
          />
        )
      }
      onPress={onPress}
    />
  );
});
