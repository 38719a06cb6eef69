import { describe, expect, it } from 'vitest';

import {
  createImportedClient,
  importFiles,
  MONDAY,
  RATES,
  readSnapshotFlows,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories/importFactories.js';

const DOLLAR_DEPOSIT = { currency: 'USD', amount: '1000' };
/** Makes 1 USD worth 0.88 GBP instead of 0.80. */
const CORRECTED_RATE = { currency: 'USD', per_eur: '1.00' };

const importOnThursday = (files) => importFiles(files, { businessDate: THURSDAY });

/** Derives a snapshot on Monday and on each of `dates`. */
async function createDerivedHistory(dates, files = {}) {
  await createImportedClient({ cash_accounts: [{}], fx_rates: RATES, ...files });
  for (const businessDate of dates) await importFiles({ cash_accounts: [{}] }, { businessDate });
}

/** Supplies Tuesday's snapshot with `netFlows`, in one import with `transactions`. */
async function createSuppliedHistory(netFlows, transactions = []) {
  await createImportedClient({ fx_rates: RATES });
  await importOnThursday({ snapshots: [{ date: TUESDAY, net_flows_base: netFlows }], transactions });
}

describe('flows of derived snapshots', () => {
  it('counts a deposit that arrives late on its booking date', async () => {
    await createDerivedHistory([TUESDAY, WEDNESDAY]);

    await importOnThursday({ transactions: [{ trade_date: MONDAY, booking_date: TUESDAY }] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '1000', [WEDNESDAY]: '0' });
  });

  it('counts a deposit that arrives early in the first snapshot after its booking date', async () => {
    await createDerivedHistory([WEDNESDAY, THURSDAY], { transactions: [{}] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [WEDNESDAY]: '1000', [THURSDAY]: '0' });
  });

  it.each([
    ['repeated', {}, '1000'],
    ['corrected', { amount: '1200' }, '1200'],
    ['cancelled', { is_cancelled: 'true' }, '0'],
    ['reclassified as income', { type: 'dividend' }, '0'],
    ['followed by a withdrawal', { transaction_id: 'T2', type: 'withdrawal', amount: '-300' }, '700'],
  ])('updates the flows when a deposit is %s', async (_description, transaction, expectedFlows) => {
    await createDerivedHistory([TUESDAY], { transactions: [{}] });

    await importOnThursday({ transactions: [transaction] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: expectedFlows });
  });

  it('moves a flow whose booking date is corrected', async () => {
    await createDerivedHistory([TUESDAY, WEDNESDAY], { transactions: [{}] });

    await importOnThursday({ transactions: [{ booking_date: WEDNESDAY }] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '0', [WEDNESDAY]: '1000' });
  });

  it('removes a flow that moves to another portfolio', async () => {
    await createDerivedHistory([TUESDAY], { transactions: [{}] });

    await importOnThursday({ portfolios: [{ portfolio_id: 'P2' }], transactions: [{ portfolio_id: 'P2' }] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '0' });
  });

  it('moves a flow to a snapshot that is inserted before its own', async () => {
    await createDerivedHistory([WEDNESDAY], { transactions: [{}] });

    await importOnThursday({ snapshots: [{ date: TUESDAY, net_flows_base: '1000' }] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '1000', [WEDNESDAY]: '0' });
  });

  it('keeps the flows of a snapshot that is derived again', async () => {
    await createDerivedHistory([TUESDAY, TUESDAY], { transactions: [{}] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '1000' });
  });

  it("converts a flow at its snapshot's date", async () => {
    const rates = [...RATES, { ...CORRECTED_RATE, date: WEDNESDAY }];

    await createDerivedHistory([WEDNESDAY], { transactions: [DOLLAR_DEPOSIT], fx_rates: rates });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [WEDNESDAY]: '880' });
  });

  it('converts a flow again when its rate is corrected', async () => {
    await createDerivedHistory([TUESDAY], { transactions: [DOLLAR_DEPOSIT] });

    await importOnThursday({ fx_rates: [CORRECTED_RATE] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '880' });
  });
});

describe('flows of supplied snapshots', () => {
  it('counts a flow once when both files of an import give it', async () => {
    await createSuppliedHistory('1000', [{}]);

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: '1000' });
  });

  it.each([
    ['is the whole of the supplied flows', '1000', '1000'],
    ['is a part of the supplied flows', '1500', '1500'],
    ['is missing from the supplied flows', '0', '1000'],
    ['offsets a supplied outflow', '-300', '700'],
  ])('counts a later deposit once when it %s', async (_description, suppliedFlows, expectedFlows) => {
    await createSuppliedHistory(suppliedFlows);

    await importOnThursday({ transactions: [{}] });

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: expectedFlows });
  });

  it.each([
    ['corrected', { amount: '1200' }, '1200'],
    ['cancelled', { is_cancelled: 'true' }, '0'],
    ['followed by another', { transaction_id: 'T2', amount: '500' }, '1500'],
  ])('updates supplied flows when their deposit is %s', async (_description, transaction, expectedFlows) => {
    await createSuppliedHistory('1000', [{}]);

    await importOnThursday({ transactions: [transaction] });

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: expectedFlows });
  });

  it('counts a flow once when the two files date it differently', async () => {
    await createImportedClient();
    const snapshots = [{ date: TUESDAY }, { date: WEDNESDAY, net_flows_base: '1000' }];

    await importOnThursday({ snapshots, transactions: [{}] });

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: '0', [WEDNESDAY]: '1000' });
  });

  it("takes flows from transactions when all of a portfolio's supplied flows are 0", async () => {
    await createSuppliedHistory('0', [{}]);

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: '1000' });
  });

  it('keeps a late deposit when the snapshots file is repeated', async () => {
    const snapshots = [{ net_flows_base: '5000' }, { date: TUESDAY }];
    await createImportedClient();
    await importOnThursday({ snapshots });
    await importOnThursday({ transactions: [{}] });

    await importOnThursday({ snapshots });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '5000', [TUESDAY]: '1000' });
  });

  it('lets a snapshots file correct the flows of loaded transactions', async () => {
    await createDerivedHistory([TUESDAY], { transactions: [{}] });

    await importOnThursday({ snapshots: [{ date: TUESDAY, net_flows_base: '990' }] });

    expect(await readSnapshotFlows()).toEqual({ [MONDAY]: '0', [TUESDAY]: '990' });
  });

  it('keeps supplied flows when a rate is corrected', async () => {
    await createSuppliedHistory('810', [DOLLAR_DEPOSIT]);

    await importOnThursday({ fx_rates: [CORRECTED_RATE] });

    expect(await readSnapshotFlows()).toEqual({ [TUESDAY]: '810' });
  });
});
