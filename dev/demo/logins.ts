export const DEMO_PASSWORD = 'night wolves demo';

export const DEMO_LOGINS = {
  leader: { email: 'r5@example.com', memberName: 'Kestrel', description: 'R5 of Night Wolves (Pro, 100 members)' },
  officer: { email: 'r4@example.com', memberName: 'Orla', description: 'R4 of Night Wolves' },
  member: { email: 'r1@example.com', memberName: 'Pim', description: 'R1 of Night Wolves' },
  pending: { email: 'pending@example.com', memberName: 'Mirek', description: 'Waiting to join Night Wolves' },
  freeLeader: { email: 'free@example.com', memberName: 'Juniper', description: 'R5 of Iron Hive (free, new)' },
} as const;

export type DemoLogin = keyof typeof DEMO_LOGINS;
