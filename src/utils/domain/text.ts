import { z } from 'zod';

/** Control characters, and surrogate halves, which cannot be stored as UTF-8. */
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/u;

/** Soft hyphens, zero-width characters and direction marks, which come along unseen with pasted text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** For serials and numbers, where text that looks the same must be the same. Full-width forms become ASCII. */
export function asItLooks(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(/[\uff01-\uffe6]/g, (fullWidth) => fullWidth.normalize('NFKC'));
}

interface TextRule {
  label: string;
  max: number;
  min?: number;
  multiline?: boolean;
  tidy?: (text: string) => string;
}

function faultOf(text: string, { label, max, min = 0, multiline }: TextRule): string | null {
  const length = [...text].length;
  if (length === 0 && min > 0) return `${label} is required.`;
  if (length < min) return `${label} needs at least ${min} characters.`;
  if (length > max) return `${label} can have at most ${max} characters; this has ${length}.`;
  if (UNPRINTABLE.test(multiline ? text.replace(/[\t\n\r]/g, '') : text)) {
    return `${label} cannot contain ${multiline ? '' : 'line breaks, tabs or '}control characters.`;
  }
  return null;
}

/** Text that is trimmed, normalised to NFC and measured in code points. */
export function text(rule: TextRule): z.ZodString {
  const { label, tidy = (typed: string) => typed } = rule;
  return z
    .string({ error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be text.`) })
    .overwrite((typed) => tidy(typed).trim().normalize('NFC'))
    .check(({ value, issues }) => {
      const message = faultOf(value, rule);
      if (message) issues.push({ code: 'custom', message, input: value });
    });
}

/** As `text`, with blank and missing both read as null. */
export function nullableText(rule: TextRule): z.ZodType<string | null, string | null | undefined> {
  return text(rule)
    .nullish()
    .transform((value) => value || null);
}
