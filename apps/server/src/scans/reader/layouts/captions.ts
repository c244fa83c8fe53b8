import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import type { ScanLabel } from '@alliance/core/scans/reading';
import { distance as getEditDistance } from 'fastest-levenshtein';

/** Word stems in the game's languages. The first label with a matching stem wins. */
type LabelStems = readonly (readonly [label: ScanLabel, stems: readonly string[]])[];

const POWER_STEMS: LabelStems = [
  [
    'heroPower',
    [
      'hero',
      'held',
      'eroe',
      'eroi',
      'bohater',
      'kahraman',
      'pahlawan',
      'tướng',
      'hùng',
      'геро',
      '영웅',
      '英雄',
      'بطل',
      'أبطال',
    ],
  ],
  [
    'totalPower',
    [
      'totalpower',
      'gesamtkampfkraft',
      'puissancetotale',
      'forzatotale',
      'całkowitamoc',
      'podertotal',
      'toplamgüç',
      'totalkekuatan',
      'общаямощь',
      '총전투력',
      '総戦力',
      '總戰力',
      '总战力',
    ],
  ],
];

const MVP_STEMS: LabelStems = [
  ['assist', ['assist', 'unterstütz', 'asistencia', 'soutien', 'wsparci']],
  ['strategy', ['strateg']],
  ['total', ['total', 'gesamt', 'całkowit']],
  ['battle', ['battle', 'kampf', 'combat', 'battaglia', 'batalla', 'batalha', 'bitw']],
];

/** Allows one OCR error in every five letters of `stem`. */
function containsStem(key: string, stem: string): boolean {
  const stemKey = getFoldedKey(stem);
  const maxDistance = Math.floor(Array.from(stem).length / 5);
  return Array.from(key).some(
    (_, start) => getEditDistance(key.slice(start, start + stemKey.length), stemKey) <= maxDistance,
  );
}

function findLabel(caption: string, labelStems: LabelStems): ScanLabel | null {
  const key = getFoldedKey(caption);
  return labelStems.find(([, stems]) => stems.some((stem) => containsStem(key, stem)))?.[0] ?? null;
}

/** Null for an unknown `caption`: a guess could save total power as hero power. */
export function findPowerLabel(caption: string): ScanLabel | null {
  return findLabel(caption, POWER_STEMS);
}

export function findMvpLabel(caption: string): ScanLabel | null {
  return findLabel(caption, MVP_STEMS);
}
