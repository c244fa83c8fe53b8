import * as v from 'valibot';

export const MIN_PASSWORD_LENGTH = 15;
const MAX_PASSWORD_LENGTH = 128;
export const EMAIL_CODE_LENGTH = 6;

const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(254, 'emailFormat'),
  v.rfcEmail('emailFormat'),
);

const PasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.maxLength(MAX_PASSWORD_LENGTH, `tooLong:${MAX_PASSWORD_LENGTH}`),
);

export const NewPasswordSchema = v.pipe(
  PasswordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, `tooShort:${MIN_PASSWORD_LENGTH}`),
);

const EmailCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s/g, '')),
  v.regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), 'emailCodeFormat'),
);

const CodePurposeSchema = v.picklist(['register', 'resetPassword']);
export type CodePurpose = v.InferOutput<typeof CodePurposeSchema>;

export const RequestCodeSchema = v.object({ email: EmailSchema, purpose: CodePurposeSchema });

/** The input of both registration and password reset. */
export const CodeCredentialsSchema = v.object({
  email: EmailSchema,
  code: EmailCodeSchema,
  password: NewPasswordSchema,
});

export const SignInSchema = v.object({ email: EmailSchema, password: PasswordSchema });

export const ChangePasswordSchema = v.object({ currentPassword: PasswordSchema, newPassword: NewPasswordSchema });

const MembershipSchema = v.object({
  status: v.picklist(['pending', 'active']),
  allianceId: v.string(),
  allianceName: v.string(),
  /** The in-game name on the join request or the roster. */
  memberName: v.string(),
});

export const AccountSchema = v.object({ id: v.string(), email: v.string(), membership: v.nullable(MembershipSchema) });
export type Account = v.InferOutput<typeof AccountSchema>;

export const SessionSchema = v.object({ token: v.string(), account: AccountSchema });
export type Session = v.InferOutput<typeof SessionSchema>;
