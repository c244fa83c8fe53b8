import { expect, test } from 'vitest';
import { findMvpLabel, findPowerLabel } from './captions.ts';

test.each([
  'Total Power: 12,345,678',
  'Tota! Poser 12.345 678',
  'Gesamt-Kampfkraft: 12.345.678',
  'Puissance totale: 12,345,678',
  'Forza totale di combattimento:',
  'Calkowita moc 12345678',
  '총 전투력: 12,345,678',
])('labels %s as total power', (text) => {
  expect(findPowerLabel(text)).toBe('totalPower');
});

test.each(['Total Hero Power: 391.2M', 'Gesamte Heldenkampfkraft: 391,2M', 'Puissance totale des héros: 391.2M'])(
  'labels %s as hero power',
  (text) => {
    expect(findPowerLabel(text)).toBe('heroPower');
  },
);

test.each(['Total Hcra Power: 391.2M', 'Yhteisvoima: 12,345,678', '12,345,678'])(
  'does not guess a label for %s',
  (text) => {
    expect(findPowerLabel(text)).toBeNull();
  },
);

test.each([
  ['Total Individual Points', 'total'],
  ['Battle Points', 'battle'],
  ['Assistance Points', 'assist'],
  ['Strategy Points', 'strategy'],
  ['Enemy Kills', null],
])('labels the MVP category %s as %s', (text, label) => {
  expect(findMvpLabel(text)).toBe(label);
});
