import { and, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { aiUsage } from '../../db/schema/aiUsage';

interface QuotaKey {
  userId: string;
  month: string;
}

/** Counts one request, or returns false at requestLimit. One statement keeps concurrent requests exact. */
export async function reserveRequest(
  database: Queryable,
  key: QuotaKey,
  requestLimit: number,
): Promise<boolean> {
  const rows = await database
    .insert(aiUsage)
    .values({ ...key, count: 1 })
    .onConflictDoUpdate({
      target: [aiUsage.userId, aiUsage.month],
      set: { count: sql`${aiUsage.count} + 1` },
      setWhere: lt(aiUsage.count, requestLimit),
    })
    .returning();
  return rows.length > 0;
}

export async function refundRequest(
  database: Queryable,
  { userId, month }: QuotaKey,
): Promise<void> {
  await database
    .update(aiUsage)
    .set({ count: sql`${aiUsage.count} - 1` })
    .where(and(eq(aiUsage.userId, userId), eq(aiUsage.month, month)));
}
