import { expect, test } from 'vitest';

import { pointsPredictions } from '../../src/features/points/tables';
import { newOrganisation } from '../support';
import { storedRows } from '../support/stored-rows';
import { usedRailway } from '../support/used-railway';
import { callerOf, nameOf, routesOf, sampleRequest } from './samples';

const hasId = ({ params }) => params !== undefined;

test("no route shows or changes another organisation's data", async () => {
  const [theirs, ours] = [await usedRailway('Theirs'), await newOrganisation()];
  async function theirRows() {
    const { clocks, ...rows } = await storedRows(theirs.server, theirs.orgId);
    // The health check takes every organisation's write lock, which counts.
    return { ...rows, tableRevisions: clocks[0].table_revisions };
  }
  const before = await theirRows();
  // A refusal may repeat the id that it was sent, but nothing else.
  const theirText = new RegExp(`Theirs |${theirs.orgId}|${theirs.admin.id}`);

  for (const endpoint of routesOf(ours.server)) {
    const { request, filters } = sampleRequest(endpoint, {
      ...theirs.records,
      mark: 'Ours',
    });
    const filtered = Object.entries(filters).map(([name, value]) => ({
      ...request,
      query: { ...request.query, [name]: value },
    }));
    for (const parts of [request, ...filtered]) {
      const { status, body } = await callerOf(ours, endpoint).send(
        endpoint,
        parts,
      );
      expect
        .soft(JSON.stringify(body), nameOf(endpoint))
        .not.toMatch(theirText);
      if (hasId(endpoint) && parts === request)
        expect.soft(status, nameOf(endpoint)).toBe(404);
    }
  }
  expect(await theirRows()).toEqual(before);
});

test('the same requests do reach records of their own organisation', async () => {
  const ours = await usedRailway('Ours');
  await ours.scope.write((tx) =>
    tx.insert(pointsPredictions, {
      assetId: ours.records.assetId,
      computedAt: tx.now,
      failureProb7d: 0.1,
      drivers: [],
    }),
  );
  for (const endpoint of routesOf(ours.server).filter(hasId)) {
    const { request } = sampleRequest(endpoint, {
      ...ours.records,
      ...(await ours.addWork()),
    });
    const { status } = await ours.admin.send(endpoint, request);
    expect.soft([200, 409], nameOf(endpoint)).toContain(status);
  }
});
