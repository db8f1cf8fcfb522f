import { ENTITY_NAMES, type Account, type Change } from '@giebel/core';
import { RecordStore } from '../../src/shared/infrastructure';
import { buildAccount, type RecordLists } from '../factories';
import { createFakeClock, TEST_NOW } from '../fakes/fakeClock';
import { createMemoryStorage } from '../fakes/memoryStorage';

/** Returns a UseCaseContext whose real store holds records as if they had been pulled. */
export async function createUseCaseContext(
  records: RecordLists = {},
  accountOverrides: Partial<Account> = {},
) {
  const account = buildAccount(accountOverrides);
  const clock = createFakeClock();
  const storage = createMemoryStorage();
  const reopenStore = () => RecordStore.open(storage, account.id, clock);
  const store = await reopenStore();
  const changes = ENTITY_NAMES.flatMap(entity =>
    (records[entity] ?? []).map(
      record => ({ entity, recordId: record.id, record }) as Change,
    ),
  );
  await store.savePulledPage({
    changes,
    cursor: changes.length,
    hasMore: false,
    serverTime: TEST_NOW,
  });
  return { store, clock, storage, getAccount: () => account, reopenStore };
}
