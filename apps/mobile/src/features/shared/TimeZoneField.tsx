import { getZonedDateTime, SERVER_TIME_ZONE, TimeZoneSchema } from '@alliance/core/time/timeZone';
import { t } from 'i18next';
import uniq from 'lodash/uniq.js';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { SectionedList, type ListSection } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { Field, SearchField } from '../../ui/TextField.tsx';
import { colors } from '../../ui/theme.ts';
import { useSession } from '../shell/contexts.ts';
import { describeTimeZone, getDeviceTimeZone, searchTimeZones, type TimeZoneOption } from './timeZones.ts';

interface TimeZoneFieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
  /** An IANA name. */
  readonly value: string;
  readonly onChange: (timeZone: string) => void;
  readonly isDisabled?: boolean;
}

/** Shows the chosen timezone and opens a searchable list that starts with server time and the device's zone. */
export function TimeZoneField({ label, hint, error, value, onChange, isDisabled }: TimeZoneFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, detail } = describeTimeZone(value);
  function selectTimeZone(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={detail}
          leading={<IconTile icon={Globe} color="shield" />}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <TimeZonePicker title={label} value={value} onSelect={selectTimeZone} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

function listSections(query: string, selectedZone: string): ListSection<TimeZoneOption>[] {
  if (query.trim() !== '') return [{ key: 'results', items: searchTimeZones(query) }];
  const deviceZone = getDeviceTimeZone();
  const suggestions = uniq([SERVER_TIME_ZONE, deviceZone, selectedZone])
    .map(describeTimeZone)
    .map((option) => (option.name === deviceZone ? { ...option, detail: t('timeZones.deviceZone') } : option));
  return [
    { key: 'suggested', title: t('timeZones.suggested'), items: suggestions },
    {
      key: 'all',
      title: t('timeZones.all'),
      items: searchTimeZones('').filter(({ name }) => name !== SERVER_TIME_ZONE),
    },
  ];
}

interface TimeZonePickerProps {
  readonly title: string;
  readonly value: string;
  readonly onSelect: (timeZone: string) => void;
  readonly onClose: () => void;
}

function TimeZonePicker({ title, value, onSelect, onClose }: TimeZonePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <PageSheet
      title={title}
      onClose={onClose}
      toolbar={<SearchField label={t('timeZones.search')} value={query} onChange={setQuery} />}
    >
      <SectionedList
        sections={listSections(query, value)}
        getKey={(option) => option.name}
        renderItem={(option) => <TimeZoneRow option={option} isSelected={option.name === value} onSelect={onSelect} />}
        empty={
          <EmptyState
            icon={SearchX}
            color="textSecondary"
            title={t('timeZones.noMatch', { query })}
            message={t('timeZones.noMatchHint')}
          />
        }
      />
    </PageSheet>
  );
}

const TimeZoneRow = observer(function TimeZoneRow({
  option,
  isSelected,
  onSelect,
}: {
  readonly option: TimeZoneOption;
  readonly isSelected: boolean;
  readonly onSelect: (timeZone: string) => void;
}): ReactElement {
  const currentTime = useSession().clock.observeMinute();
  // An old operating system lacks the newest zones.
  const isSupported = v.is(TimeZoneSchema, option.name);
  return (
    <ListRow
      title={option.title}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={option.detail}
      isDisabled={!isSupported}
      onPress={() => onSelect(option.name)}
      trailing={
        <Row>
          {isSelected && <Check size={18} color={colors.accent} />}
          <Text variant="number" color="textSecondary">
            {isSupported && getZonedDateTime(currentTime, option.name).time}
          </Text>
        </Row>
      }
    />
  );
});
