import * as v from 'valibot';

/** How long the server keeps a report. The app's privacy page states it. */
export const REPORT_KEPT_DAYS = 90;

export const MAX_STACK_FRAMES = 30;

/** A class or function name. It has no room for a sentence, a path or a bare number. */
export const codeNameSchema = v.pipe(v.string(), v.regex(/^[A-Za-z_$][\w$.]{0,63}$/));

const positionSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(99_999_999));

export const stackFrameSchema = v.strictObject({
  functionName: codeNameSchema,
  line: positionSchema,
  column: positionSchema,
});
export type StackFrame = v.InferOutput<typeof stackFrameSchema>;

/** It has no message, because a message can quote a secret. */
const crashSchema = v.strictObject({
  name: v.literal('crash'),
  errorClass: codeNameSchema,
  frames: v.pipe(v.array(stackFrameSchema), v.maxLength(MAX_STACK_FRAMES)),
});
export type CrashEvent = v.InferOutput<typeof crashSchema>;

const usageSchema = v.variant('name', [
  v.strictObject({
    name: v.picklist([
      'createVault',
      'changePassword',
      'save',
      'delete',
      'generate',
      'export',
      'import',
      'link',
    ]),
  }),
  v.strictObject({ name: v.literal('unlock'), method: v.picklist(['password', 'biometrics']) }),
  v.strictObject({ name: v.literal('sync'), result: v.picklist(['succeeded', 'failed']) }),
  v.strictObject({
    name: v.literal('purchase'),
    result: v.picklist(['succeeded', 'cancelled', 'failed']),
  }),
]);
export type UsageEvent = v.InferOutput<typeof usageSchema>;

/** The body of `POST /diagnostics`. It is closed: no other key, no free text, no identifier. */
export const reportSchema = v.strictObject({
  appVersion: v.pipe(v.string(), v.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/)),
  platform: v.picklist(['ios', 'android']),
  event: v.variant('name', [usageSchema, crashSchema]),
});
export type Report = v.InferOutput<typeof reportSchema>;
