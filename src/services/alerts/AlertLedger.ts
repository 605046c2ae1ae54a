import { z } from 'zod';

import { attemptWrite, getUserKey, readValue, writeValues, type KeyValueStorage } from '../storage';

const LEDGER_FORMAT = z.object({
  /** Whether the notifications that predate this device's first sync are in `handledAtByKey`. */
  hasBaseline: z.boolean(),
  /** When each alert was displayed or skipped, in epoch milliseconds. */
  handledAtByKey: z.record(z.string(), z.number()),
  /** The check-in reminders that the system was asked to display. */
  remindersByKey: z.record(
    z.string(),
    z.object({ triggerAt: z.number(), title: z.string(), timeZone: z.string().optional() }),
  ),
  /** The server's setting, kept so that reminders follow it offline. */
  isReminderEnabled: z.boolean(),
  /** Notifications that were displayed, or read, and that the server may not know about. */
  unsentAcknowledgementIds: z.array(z.string()),
  unsentReadIds: z.array(z.string()),
});

export type LedgerData = z.infer<typeof LEDGER_FORMAT>;

const EMPTY_LEDGER: LedgerData = {
  hasBaseline: false,
  handledAtByKey: {},
  remindersByKey: {},
  isReminderEnabled: true,
  unsentAcknowledgementIds: [],
  unsentReadIds: [],
};

/** What this device has done about one user's alerts, kept across launches. */
export class AlertLedger {
  data = EMPTY_LEDGER;
  isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly userId: string,
  ) {}

  async load(): Promise<void> {
    this.data = (await readValue(this.storage, this.key, LEDGER_FORMAT)) ?? EMPTY_LEDGER;
  }

  /** `data` changes at once; the promise covers the write. */
  async update(changes: Partial<LedgerData>): Promise<void> {
    if (this.isClosed) return;
    this.data = { ...this.data, ...changes };
    await attemptWrite(writeValues(this.storage, [[this.key, this.data]]));
  }

  private get key(): string {
    return getUserKey(this.userId, 'alertLedger');
  }
}
