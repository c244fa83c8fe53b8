import * as v from 'valibot';

/** Leaves out characters that look alike: 0 and O; 1, I and L; 5 and S; U and V. */
export const INVITE_CODE_ALPHABET = '2346789ABCDEFGHJKMNPQRTWXYZ';
export const INVITE_CODE_LENGTH = 8;

export const InviteCodeSchema = v.pipe(
  v.string(),
  v.transform((text) =>
    text
      .normalize('NFKC')
      .replace(/[\s\p{Cf}-]/gu, '')
      .toUpperCase(),
  ),
  v.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'inviteCodeFormat'),
);

/** Returns `code` in two groups: `K7QM 2XWD`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
