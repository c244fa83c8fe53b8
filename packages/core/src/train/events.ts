/** Emitted only for a train that has not departed. `date` is the key of its `trainDays` record. */
export type TrainEvent =
  | { type: 'conductorAssigned'; date: string; memberId: string; replacedMemberId: string | null }
  | { type: 'vipAssigned'; date: string; memberId: string }
  | { type: 'vipElected'; date: string; memberId: string }
  | { type: 'trainSeatRevoked'; date: string; memberId: string }
  | { type: 'trainRescheduled'; date: string };
