import { normalizeSearchText } from '@alliance/core/text/search';
import { SERVER_TIME_ZONE } from '@alliance/core/time/timeZone';
import { rawTimeZones } from '@vvo/tzdb';
import { t } from 'i18next';

export interface TimeZoneOption {
  /** The IANA name. */
  readonly name: string;
  readonly title: string;
  readonly detail: string;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Describes the IANA zone `name`, which may be a deprecated name or a minor member of a group. */
export function describeTimeZone(name: string): TimeZoneOption {
  if (name === SERVER_TIME_ZONE) {
    return { name, title: t('timeZones.serverTime'), detail: t('timeZones.serverTimeDetail') };
  }
  if (name === 'UTC') return { name, title: name, detail: t('timeZones.utcDetail') };
  const zone = rawTimeZones.find(({ group }) => group.includes(name));
  const cityName = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return { name, title: cityName, detail: zone ? `${zone.countryName} · ${zone.alternativeName}` : name };
}

/** Returns the zones whose cities, country, abbreviation or name contain `query`, from west to east. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const queryKey = normalizeSearchText(query);
  const hasMatch = (texts: readonly string[]): boolean =>
    texts.some((text) => normalizeSearchText(text.replaceAll('_', ' ')).includes(queryKey));
  const fixedZones = [describeTimeZone(SERVER_TIME_ZONE), describeTimeZone('UTC')];
  const regionalZones = rawTimeZones.filter((zone) =>
    hasMatch([...zone.mainCities, ...zone.group, zone.countryName, zone.alternativeName, zone.abbreviation]),
  );
  return [
    ...fixedZones.filter(({ title }) => hasMatch([title])),
    ...regionalZones.map(({ name, mainCities, countryName, alternativeName }) => ({
      name,
      title: mainCities.slice(0, 2).join(', ') || alternativeName,
      detail: `${countryName} · ${alternativeName}`,
    })),
  ];
}
