import type { DrawnRow } from './drawLeaderboard.ts';
import { drawAvatar, drawRectangle, drawText, renderScreen } from './svgShapes.ts';

export interface DrawnResults {
  readonly storm: 'canyon' | 'desert';
  readonly ownScore: number;
  readonly opponentScore: number;
  readonly mvps?: readonly (DrawnRow & { readonly category: string })[];
}

const OUTLINED_CENTER = { anchor: 'middle', isOutlined: true } as const;

function drawSide(storm: DrawnResults['storm'], x: number, warzone: number, score: number): string[] {
  return [
    drawAvatar(x - 38, 250, warzone % 10),
    drawText(`#${warzone}`, x, 356, OUTLINED_CENTER),
    drawText(storm === 'canyon' ? '[WOLF]' : 'Legion 300', x, 396, OUTLINED_CENTER),
    storm === 'desert' ? drawRectangle(x - 150, 410, 300, 40, x < 360 ? '#1c4f80' : '#80301c') : '',
    drawText(score.toLocaleString('en-US'), x, 438, OUTLINED_CENTER),
    storm === 'canyon' ? drawText('19/20', x, 480, OUTLINED_CENTER) : '',
  ];
}

/** Draws the first screen of a Storm's results mail as a PNG. */
export function drawResultsMail({ storm, ownScore, opponentScore, mvps = [] }: DrawnResults): Promise<Buffer> {
  return renderScreen('MAIL', 660 + mvps.length * 100, [
    drawText('Dear Commander,', 28, 160),
    drawText('The battle is over. Here are the details:', 28, 196),
    drawRectangle(26, 236, 334, 264, '#45b8f5'),
    drawRectangle(360, 236, 334, 264, '#f57a55'),
    drawText(ownScore > opponentScore ? 'WIN' : 'LOSE', storm === 'canyon' ? 76 : 360, 280, OUTLINED_CENTER),
    ...drawSide(storm, 190, 412, ownScore),
    ...drawSide(storm, 530, 1377, opponentScore),
    drawRectangle(26, 514, 668, 48, '#cdc8d8'),
    drawText('Battle Status', 220, 547, OUTLINED_CENTER),
    drawText('MVP', 600, 547, OUTLINED_CENTER),
    ...mvps.flatMap(({ category, name, value }, index) => {
      const top = 568 + index * 100;
      return [
        drawRectangle(26, top, 668, 96, '#e8ded8'),
        drawText(category, 48, top + 56, { color: '#6e6662', size: 22 }),
        drawAvatar(440, top + 10, index),
        drawText(name, 524, top + 38, { size: 21 }),
        drawText(String(value), 524, top + 70, { color: '#6e6662', size: 21 }),
      ];
    }),
    drawText('2027-1-14 20:30:05', 360, 625 + mvps.length * 100, { color: '#6e6662', size: 22, anchor: 'middle' }),
  ]);
}

/** Draws the Exercise mail, whose first position is an MVP card with several numbers above the list. */
export function drawExerciseMail([mvp, ...rows]: readonly [DrawnRow, ...DrawnRow[]]): Promise<Buffer> {
  const formatDamage = (value: number): string => `Total Damage: ${(value / 1e9).toFixed(2)}G`;
  return renderScreen('MAIL', 470 + rows.length * 122, [
    drawRectangle(26, 130, 668, 200, '#fada55'),
    drawText('MVP', 100, 180, { ...OUTLINED_CENTER, size: 32 }),
    drawAvatar(62, 200, 1),
    drawText(`[WOLF]${mvp.name}`, 190, 176),
    ...['Power: 251.37M', 'Attacks: 24', formatDamage(mvp.value)].map((text, index) =>
      drawText(text, 191, 216 + index * 40, { isOutlined: true }),
    ),
    drawText('Damage Ranking', 360, 372, { color: '#6e6662', anchor: 'middle' }),
    ...rows.flatMap(({ name, value }, index) => {
      const top = 396 + index * 122;
      return [
        drawRectangle(26, top, 668, 112, '#ccd3e6'),
        drawText(String(index + 2), 88, top + 68, { ...OUTLINED_CENTER, size: 32 }),
        drawAvatar(152, top + 18, index),
        drawText(`[WOLF]${name}`, 248, top + 45),
        drawText(formatDamage(value), 250, top + 84, { isOutlined: true }),
      ];
    }),
  ]);
}

/** Draws an ordinary battle report, which has names and numbers but no list of players. */
export function drawBattleReport(): Promise<Buffer> {
  const statistics = [
    ['Troops', '12,400', '9,850'],
    ['Losses', '1,020', '4,310'],
    ['Wounded', '2,775', '5,540'],
    ['Survivors', '8,605', '0'],
  ];
  return renderScreen('MAIL', 640, [
    drawText('Victory', 360, 170, { size: 40, anchor: 'middle' }),
    drawAvatar(40, 210, 1),
    drawText('[WOLF]Kestrel', 128, 240),
    drawText('X:412 Y:377', 128, 274, { color: '#6e6662' }),
    drawAvatar(400, 210, 2),
    drawText('[BEAR]Osric', 488, 240),
    drawText('X:398 Y:402', 488, 274, { color: '#6e6662' }),
    ...statistics.flatMap((cells, index) =>
      cells.map((text, column) => drawText(text, 48 + column * 250, 360 + index * 48)),
    ),
    drawText('2027-1-14 20:30:05', 360, 600, { color: '#6e6662', size: 22, anchor: 'middle' }),
  ]);
}
