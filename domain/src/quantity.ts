import { z } from 'zod';

const MAX_QUANTITY = 9999;
const NOT_A_NUMBER = 'Enter the quantity as a number, such as 3 or 1.5.';

export const quantitySchema = z
  .number(NOT_A_NUMBER)
  .gt(0, 'The quantity must be more than 0.')
  .max(MAX_QUANTITY, `The quantity can be ${MAX_QUANTITY} at most.`)
  .refine(
    quantity => Number(quantity.toFixed(2)) === quantity,
    'Use two decimals at most.',
  );

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" is one and a half in Berlin and fifteen hundred in London.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A quantity as people type it, with a decimal comma or a decimal point. */
export const typedQuantitySchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(DECIMAL, { error: NOT_A_NUMBER, abort: true })
  .refine(typed => !AMBIGUOUS.test(typed), {
    error: ({ input }) =>
      `${input} is ambiguous. Use no thousands separator, and two decimals at most.`,
  })
  .transform(typed => Number(typed.replace(',', '.')))
  .pipe(quantitySchema);
