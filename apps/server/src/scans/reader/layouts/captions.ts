import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import type { ScanLabel } from '@alliance/core/scans/reading';
import { distance as getEditDistance } from 'fastest-levenshtein';

// Only the English, German, French, Italian and Polish total-power captions and the English hero-power and MVP
// captions are known from the game. The others are translations.

const HERO_STEMS = [
  'hero',
  'held',
  'eroe',
  'eroi',
  'bohater',
  'kahraman',
  'pahlawan',
  'геро',
  '영웅',
  '英雄',
  'بطل',
  'أبطال',
];

const TOTAL_POWER_CAPTIONS = [
  'Total Power',
  'Gesamt-Kampfkraft',
  'Puissance totale',
  'Forza totale di combattimento',
  'Całkowita moc',
  'Poder total',
  'Toplam Güç',
  'Total Kekuatan',
  'Общая мощь',
  '총 전투력',
  '総戦力',
  '總戰力',
  '总战力',
];

/** The first label with a matching stem wins. */
const MVP_STEMS: readonly (readonly [ScanLabel, readonly string[]])[] = [
  ['assist', ['assist', 'unterstütz', 'asistencia', 'soutien', 'wsparci']],
  ['strategy', ['strateg']],
  ['total', ['total', 'gesamt', 'całkowit']],
  ['battle', ['battle', 'kampf', 'combat', 'battaglia', 'batalla', 'batalha', 'bitw']],
];

/** Below the share that the word for "hero" adds to any caption. */
const MAX_CAPTION_ERROR_RATE = 0.25;

/** Allows one OCR error in every five letters of `stem`. */
function containsStem(key: string, stem: string): boolean {
  const stemKey = getFoldedKey(stem);
  const maxDistance = Math.floor(stem.length / 5);
  return Array.from(key).some(
    (_, start) => getEditDistance(key.slice(start, start + stemKey.length), stemKey) <= maxDistance,
  );
}

/** Null for an unknown caption in `text`. Total power needs the whole caption, which is part of the hero caption. */
export function findPowerLabel(text: string): ScanLabel | null {
  const key = getFoldedKey(text.replace(/(?:[:：]|\s\S?\d[\d.,]).*$/u, ''));
  if (HERO_STEMS.some((stem) => containsStem(key, stem))) return 'heroPower';
  const isTotalPower = TOTAL_POWER_CAPTIONS.map(getFoldedKey).some(
    (captionKey) => getEditDistance(key, captionKey) <= captionKey.length * MAX_CAPTION_ERROR_RATE,
  );
  return isTotalPower ? 'totalPower' : null;
}

export function findMvpLabel(text: string): ScanLabel | null {
  const key = getFoldedKey(text);
  return MVP_STEMS.find(([, stems]) => stems.some((stem) => containsStem(key, stem)))?.[0] ?? null;
}
