import type { ImportField, Unit, ValueField } from './layout.ts';

/** Ignores case, accents, spaces and punctuation. */
export function getWordKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function indexWords<TMeaning>(entries: readonly (readonly [TMeaning, string])[]): ReadonlyMap<string, TMeaning> {
  return new Map(entries.flatMap(([meaning, words]) => words.split(',').map((word) => [getWordKey(word), meaning])));
}

/** `amount` is a title such as "Points", whose field depends on the rest of the sheet. */
export type HeaderMeaning = ImportField | 'amount';

/** Titles match whole, so that "Power growth" and "Previous name" are not taken for power and name. */
export const HEADER_WORDS = indexWords<HeaderMeaning>([
  [
    'name',
    `name, names, player, players, player name, member, members, member name, alliance member, commander,
     commander name, username, user, nickname, nick, ign, in-game name, game name, spieler, spielername, mitglied,
     kommandant, nom, joueur, pseudo, membre, nombre, jugador, miembro, nome, jogador, giocatore, oyuncu, gracz,
     имя, ник, игрок, 이름, 닉네임, 名前, プレイヤー, 名字, 名称, 昵称, 玩家, الاسم`,
  ],
  [
    'rank',
    `rank, alliance rank, member rank, role, r, r level, rang, rango, grade, cargo, ранг, 등급, 계급, 階級, 阶级, الرتبة`,
  ],
  ['status', 'status, member status, active, is active, in alliance, current member, aktiv, statut, estado, статус'],
  ['hasLeft', 'left, has left, left alliance, left on, date left, former, former member, is former, inactive, kicked'],
  [
    'date',
    'date, week, week of, week start, week starting, day, datum, woche, semaine, fecha, data, дата, 날짜, 日付, 日期',
  ],
  ['event', 'event, match'],
  ['memberId', 'member id'],
  [
    'totalPower',
    `power, total power, power total, overall power, current power, player power, base power, combat power, power level, cp, pwr, tp,
     kampfkraft, gesamtkampfkraft, macht, stärke, puissance, puissance totale, poder, poder total, potenza, güç,
     мощь, сила, 전투력, 총 전투력, 戦力, 総戦力, 战力, 总战力, القوة`,
  ],
  [
    'heroPower',
    `hero power, total hero power, heroes power, hero, heroes, thp, heldenkampfkraft, heldenstärke, puissance héros,
     puissance des héros, poder de héroe, poder de héroes, poder de herói, мощь героев, сила героев, 영웅 전투력,
     英雄戦力, 英雄战力`,
  ],
  [
    'donations',
    `donations, donation, donated, weekly donations, weekly donation, tech donations, tech donation, donation points,
     total donations, spenden, dons, donaciones, doações, пожертвования, 기부, 寄付, 捐献`,
  ],
  [
    'vsWeekly',
    `vs, vs points, vs score, vs total, total vs, vs weekly, weekly vs, weekly vs points, vs week, duel, duel points,
     alliance duel, vs punkte, дуэль`,
  ],
  ['vsDaily', 'daily vs, vs daily, daily vs points'],
  ['total', 'total score, storm score, storm points, individual points, desert storm, ds score, ds points'],
  ['battle', 'battle, battle score, battle points'],
  ['assist', 'assist, assist score, assist points'],
  ['strategy', 'strategy, strategy score, strategy points'],
  ['damage', 'damage, dmg, total damage, schaden, dégâts, daño, dano, урон'],
  [
    'amount',
    `points, pts, score, amount, value, total, total points, weekly total, week total, weekly, sum, punkte, gesamt,
     puntos, pontos, очки, 점수`,
  ],
]);

export const WEEKDAY_WORDS = indexWords([
  [0, 'mon, monday, day 1, d1, mo, montag, lundi, lunes'],
  [1, 'tue, tues, tuesday, day 2, d2, di, dienstag, mardi, martes'],
  [2, 'wed, wednesday, day 3, d3, mi, mittwoch, mercredi, miércoles'],
  [3, 'thu, thur, thurs, thursday, day 4, d4, do, donnerstag, jeudi, jueves'],
  [4, 'fri, friday, day 5, d5, fr, freitag, vendredi, viernes'],
  [5, 'sat, saturday, day 6, d6, sa, samstag, samedi, sábado'],
]);

export const UNIT_WORDS = indexWords<Unit>([
  ['K', 'k, thousand, thousands'],
  ['M', 'm, mil, mio, mln, million, millions, millionen, млн'],
  ['G', 'g, b, bn, mrd, billion, billions'],
]);

export const STATUS_WORDS = indexWords<'active' | 'former' | 'yes' | 'no'>([
  ['active', 'active, member, current, new, aktiv, actif, activo, ativo'],
  ['former', 'former, former member, ex, ex-member, left, gone, quit, kicked, removed, inactive, ehemalig, inaktiv'],
  ['yes', 'yes, y, true, x, 1, ja, wahr, oui, vrai, sí, sim, да'],
  ['no', 'no, n, false, 0, nein, falsch, non, faux, não, нет'],
]);

const SUMMARY_WORDS = indexWords([
  [
    true,
    `total, totals, grand total, subtotal, alliance total, sum, average, avg, median, summe, gesamt, durchschnitt,
     moyenne, promedio, totale, итого, всего, 합계, 合計, 合计`,
  ],
]);

/** Returns whether `text` is the label of a row that sums up the rows above it. */
export function isSummaryLabel(text: string): boolean {
  return /^\p{L}[\p{L} ]*[:.]?$/u.test(text) && SUMMARY_WORDS.has(getWordKey(text));
}

/** In order of precedence, since "hero power" also contains "power". */
const SUBJECT_PATTERNS: readonly (readonly [ValueField, RegExp])[] = [
  ['donations', /donat|spende/i],
  ['vsWeekly', /(?<![a-z])vs(?![a-z])|duel/i],
  ['heroPower', /hero|(?<![a-z])thp(?![a-z])/i],
  ['totalPower', /power|kampfkraft/i],
];

/** Returns the field that a title or a sheet's name, such as "January donations", announces. */
export function findSubject(title: string): ValueField | null {
  // "Desert Storm vs FOX" is not about the VS Duel.
  if (/storm/i.test(title)) return 'total';
  return SUBJECT_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? null;
}
