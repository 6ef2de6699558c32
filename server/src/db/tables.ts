import type { AnswerStyle } from '@sqo/domain/explanations';
import type { Generated } from 'kysely';

/** The tables that everything stands on. Each feature adds its own to this interface. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    /** Null until the address is confirmed, where sign-up is limited to confirmed addresses. */
    passwordHash: string | null;
    emailConfirmedAt: Date | null;
    suspendedAt: Date | null;
    displayName: string | null;
    defaultStyle: Generated<AnswerStyle>;
    aiAllowanceTotal: number;
    aiAllowanceUsed: Generated<number>;
    aiAllowanceBonus: Generated<number>;
    /** Set by the operator in place of the server's default. */
    allowancePerPeriod: number | null;
    allowanceResetAt: Date;
    createdAt: Date;
  };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Date };
  tallies: { key: Buffer; count: number; expiresAt: Date };
  receipts: { userId: string; writeId: string };
  changes: { userId: string; collection: string; id: string; version: number };
}
