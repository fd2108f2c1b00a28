import { z } from 'zod';

// eslint-disable-next-line no-control-regex -- PostgreSQL refuses NUL
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F]/g;
// Half an emoji, as a field's length limit can leave it. UTF-8 cannot hold one.
const LONE_SURROGATES =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

export function cleanText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(LONE_SURROGATES, '')
    .trim();
}

/** `label` is the field as a sentence names it, such as "the comment". */
export function optionalText(label: string, maxLength: number): z.ZodString {
  return z
    .string(`Enter ${label}.`)
    .overwrite(cleanText)
    .max(maxLength, `Keep ${label} to ${maxLength} characters.`);
}

export function requiredText(label: string, maxLength: number): z.ZodString {
  return optionalText(label, maxLength).min(1, `Enter ${label}.`);
}
