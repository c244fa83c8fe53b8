import * as v from 'valibot';

/** The body of `PUT /users/:userId/push-token`. A `pushToken` of null removes the session's token. */
export const PushTokenInputSchema = v.object({
  pushToken: v.nullable(v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\x21-\x7e]{1,200}]$/))),
});
