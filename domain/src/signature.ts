import { z } from 'zod';
import { timeSchema } from './fields';
import { optionalText } from './text';

export const MAX_SIGNER_NAME_LENGTH = 60;
export const MAX_SIGNATURE_BASE64_LENGTH = 200 * 1024;

export const SIGNER_TYPES = ['customer', 'manager', 'employee'] as const;
export type SignerType = (typeof SIGNER_TYPES)[number];

export const signerNameSchema = optionalText(
  'the signer’s name',
  MAX_SIGNER_NAME_LENGTH,
).min(2, 'Enter the signer’s name, with at least 2 characters.');

// The PNG signature and the start of its header chunk, in base64.
const PNG_OPENING = 'iVBORw0KGgoAAAANSUhEU';
// Its closing chunk, in the three ways that base64 can align it.
const PNG_CLOSING = /SUVORK5CYI|lFTkSuQmCC|JRU5ErkJgg/;
const NOT_A_PNG = 'The signature must be a PNG image in base64.';

export const signatureSchema = z.object(
  {
    signerType: z.enum(
      SIGNER_TYPES,
      'The signer is a customer, a manager or an employee.',
    ),
    signerName: signerNameSchema,
    pngBase64: z
      .base64(NOT_A_PNG)
      .max(
        MAX_SIGNATURE_BASE64_LENGTH,
        'The signature image is larger than 200 KB.',
      )
      .startsWith(PNG_OPENING, NOT_A_PNG)
      .regex(PNG_CLOSING, NOT_A_PNG),
    signedAt: timeSchema,
  },
  'A report needs a signature.',
);
export type Signature = z.infer<typeof signatureSchema>;
