import { z } from 'zod';

import { extractDigits } from '../text';

export const SIGN_IN_CODE_LENGTH = 6;

/** Checks only the shape, in any script. The server decides whether the address is valid. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);

/**
 * Returns the code after its input changed from `previousCode` to `text`. Digits that are typed or
 * pasted past the end start a new code, so a rejected one need not be deleted first.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isOverflowing = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflowing ? previousCode.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
}
