import { z } from 'zod';

import type { CardDetails } from '../../domain/booking/paymentCard';
import type { Fetch } from './apiClient';

const TOKENIZATION_TIMEOUT_MS = 20_000;

const tokenResponseSchema = z.object({ token: z.string().min(1) });

export class TokenizationError extends Error {
  override readonly name = 'TokenizationError';
}

/** Exchanges `card` for a payment token at the gateway. The request carries no session token. */
export async function tokenizeCard(fetch: Fetch, url: string, card: CardDetails): Promise<string> {
  const request = new Request(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(card),
  });
  try {
    const response = await fetch(request, { signal: AbortSignal.timeout(TOKENIZATION_TIMEOUT_MS) });
    return tokenResponseSchema.parse(await response.json()).token;
  } catch (cause) {
    throw new TokenizationError(`${url} returned no token.`, { cause });
  }
}
