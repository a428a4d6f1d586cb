import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '@/lib/community/posts';
import { findTextProblem, TEXT_LIMITS } from '@/lib/text/user-text';
import { createBoundedStringSchema, createUserTextSchema } from '@/server/http/schemas';

/** A blank note parses to null. */
const noteSchema = createBoundedStringSchema(
  TEXT_LIMITS.reportNote,
  `must have at most ${TEXT_LIMITS.reportNote} characters`
)
  .transform((note) => (findTextProblem(note, TEXT_LIMITS.reportNote) === 'empty' ? null : note))
  .pipe(createUserTextSchema(TEXT_LIMITS.reportNote).nullable());

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.guid(),
});

export const newReportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: noteSchema.nullish(),
});

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
