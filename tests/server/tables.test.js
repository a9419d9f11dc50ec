import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestChain } from '../support/createTestChain.js';

const WINDOW = { weekdays: [5], startTime: '18:00', endTime: '02:00', rate: '90' };

function updateFirstTable({ manager, storeId, tableIds }, fields) {
  return manager.execute('updateTable', {
    storeId,
    tableId: tableIds[0],
    label: 'T1',
    rate: '60',
    active: true,
    ...fields,
  });
}

test('a table cannot take the label of another, in any letter case', async () => {
  await assert.rejects(updateFirstTable(await createTestChain(), { label: 't2' }), { reason: 'TABLE_LABEL_TAKEN' });
});

test("another store's table is not found", async () => {
  const chain = await createTestChain();
  await assert.rejects(updateFirstTable({ ...chain, manager: chain.otherManager, storeId: chain.otherStoreId }), {
    reason: 'NOT_FOUND',
  });
});

test("editing a type's windows changes the rates of its tables", async () => {
  const chain = await createTestChain();
  const { manager, storeId } = chain;
  const { tableTypeId } = await manager.execute('saveTableType', { storeId, name: 'Pool', rateWindows: [] });
  await updateFirstTable(chain, { tableTypeId });
  await manager.execute('saveTableType', { storeId, tableTypeId, name: 'Pool', rateWindows: [WINDOW] });
  const { rateWindows } = await chain.documents.get(`tables/${chain.tableIds[0]}`);
  assert.deepEqual(rateWindows, [{ weekdays: [5], startTime: '18:00', endTime: '02:00', rateCentsPerHour: 9000 }]);
});

test('a type is given to the chosen tables and taken from the others', async () => {
  const { manager, storeId, tableIds, documents } = await createTestChain();
  const input = { storeId, name: 'Pool', rateWindows: [WINDOW] };
  const { tableTypeId } = await manager.execute('saveTableType', { ...input, tableIds: tableIds.slice(0, 2) });
  await manager.execute('saveTableType', { ...input, tableTypeId, tableIds: tableIds.slice(1, 3) });
  const tables = await documents.getAll(tableIds.map((id) => `tables/${id}`));
  assert.deepEqual(
    tables.map(({ tableTypeName, rateWindows }) => [tableTypeName, rateWindows.length]),
    [
      [null, 0],
      ['Pool', 1],
      ['Pool', 1],
      [null, 0],
    ],
  );
});

test("a type cannot be given to another store's table", async () => {
  const { otherManager, otherStoreId: storeId, tableIds } = await createTestChain();
  await assert.rejects(otherManager.execute('saveTableType', { storeId, name: 'Pool', rateWindows: [], tableIds }), {
    reason: 'NOT_FOUND',
  });
});

test('overlapping windows are refused', async () => {
  const { manager, storeId } = await createTestChain();
  const rateWindows = [WINDOW, { ...WINDOW, weekdays: [6], startTime: '01:00' }];
  await assert.rejects(manager.execute('saveTableType', { storeId, name: 'Pool', rateWindows }), /WINDOWS_OVERLAP/);
});
