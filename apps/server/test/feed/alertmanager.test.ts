import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { feedApi } from '@fault-tracker/contract';
import { feedAdminApi } from '@fault-tracker/contract/admin';
import { expect, onTestFinished, test } from 'vitest';

import { minutesAgo, newRailway } from '../support/railway';

const PATIENT = { timeout: 20_000 };

/** Starts Prometheus Alertmanager on loopback, and resolves to its address. */
async function startAlertmanager(url, credentials) {
  const folder = mkdtempSync(path.join(tmpdir(), 'alertmanager-'));
  const webhook = { url, http_config: { authorization: { credentials } } };
  const config = {
    route: { receiver: 'tracker', group_wait: '0s', group_interval: '100ms' },
    receivers: [{ name: 'tracker', webhook_configs: [webhook] }],
  };
  writeFileSync(path.join(folder, 'config.yml'), JSON.stringify(config));
  const program = spawn('prometheus-alertmanager', [
    `--config.file=${path.join(folder, 'config.yml')}`,
    `--storage.path=${folder}`,
    '--web.listen-address=127.0.0.1:0',
    // By default it listens for peers on every interface.
    '--cluster.listen-address=',
  ]);
  await once(program, 'spawn');
  const exited = once(program, 'exit');
  onTestFinished(async () => {
    program.kill();
    await exited;
    rmSync(folder, { recursive: true });
  });

  let log = '';
  program.stderr.on('data', (text) => (log += text));
  const address = /Listening on" address=(127\.0\.0\.1:\d+)/;
  await expect.poll(() => log, PATIENT).toMatch(address);
  return `http://${address.exec(log)[1]}`;
}

test('a real Alertmanager raises, clears and raises again', async ({
  skip,
}) => {
  const { server, admin, alarms } = await newRailway();
  const key = await admin.call(feedAdminApi.createKey, {
    body: { name: 'AM' },
  });
  const url = await startAlertmanager(
    `${server.url}/api/feed/alertmanager`,
    key.secret,
  ).catch((error) => {
    skip(error.code === 'ENOENT', 'prometheus-alertmanager is not installed');
    throw error;
  });
  const send = (...alerts) =>
    fetch(`${url}/api/v2/alerts`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(alerts),
    });
  const alert = {
    labels: { alertname: 'NoDetection', asset_id: 'P1', severity: 'critical' },
    annotations: { summary: 'No detection in normal' },
    startsAt: minutesAgo(5),
  };
  const alarmBecomes = (fields) =>
    expect.poll(() => alarms(), PATIENT).toMatchObject([fields]);

  await send(alert, { labels: { alertname: 'Watchdog' } });
  await alarmBecomes({
    faultCode: 'NoDetection',
    severity: 'critical',
    description: 'No detection in normal',
    raisedAt: alert.startsAt,
  });
  const endsAt = minutesAgo(1);
  await send({ ...alert, endsAt });
  await alarmBecomes({ state: 'cleared', clearedAt: endsAt });
  // Prometheus does this when it could not reach Alertmanager for a while.
  await send(alert);
  await alarmBecomes({ state: 'raised', occurrences: 2 });

  const { items } = await admin.call(feedAdminApi.keys);
  expect(items[0]).toMatchObject({ name: 'AM', state: 'reporting' });
  expect((await admin.call(feedAdminApi.health)).rejectedCount).toBe(0);
});

/** An alert with the fields that Grafana's webhook sends. */
const grafanaAlert = (labels, fields = {}) => ({
  status: 'firing',
  labels: { alertname: 'Slow throw', asset_id: 'P1', ...labels },
  annotations: { description: 'The throw took 9 s' },
  startsAt: '2026-03-01T09:51:03.157076+02:00',
  endsAt: '0001-01-01T00:00:00Z',
  fingerprint: 'a1b2c3d4e5f60718',
  values: { B: 9.2 },
  ...fields,
});

async function railwayWithWebhook() {
  const railway = await newRailway();
  const notify = (alerts, fields = {}) =>
    railway.feed.call(feedApi.alertmanager, {
      body: { orgId: 1, version: '1', alerts, ...fields },
    });
  return { ...railway, notify };
}

test('usual severities map to ours, and any other counts as major', async () => {
  const { notify, alarms } = await railwayWithWebhook();
  const names = ['Critical', 'error', 'warning', 'info', 'odd', undefined];
  await notify(
    names.map((severity, i) => grafanaAlert({ severity, fault_code: `F${i}` })),
  );
  const found = (await alarms()).map((a) => `${a.faultCode} ${a.severity}`);
  expect(found.sort().join()).toBe(
    'F0 critical,F1 major,F2 minor,F3 info,F4 major,F5 major',
  );
});

test('an alert that is sent again is a duplicate', async () => {
  const { notify, alarms } = await railwayWithWebhook();
  await notify([grafanaAlert()]);
  expect(await notify([grafanaAlert()])).toMatchObject({ duplicates: 1 });
  expect(await alarms()).toMatchObject([
    {
      faultCode: 'Slow throw',
      description: 'The throw took 9 s',
      raisedAt: '2026-03-01T07:51:03.157Z',
      occurrences: 1,
    },
  ]);
});

test('a fault lasts while any of its alerts fires', async () => {
  const { notify, alarms } = await railwayWithWebhook();
  const resolved = { status: 'resolved', endsAt: minutesAgo(0) };
  await notify([
    grafanaAlert({ severity: 'warning' }, resolved),
    grafanaAlert(),
  ]);
  expect(await alarms()).toMatchObject([{ state: 'raised' }]);
});

test('alerts without an asset, and truncated ones, are rejected by name', async () => {
  const { notify } = await railwayWithWebhook();
  const alerts = [grafanaAlert(), grafanaAlert({ asset_id: '' }), null];
  expect(await notify(alerts, { truncatedAlerts: 4 })).toMatchObject({
    accepted: 1,
    rejected: [
      { index: 1, detail: 'labels.asset_id: The alert has no such label' },
      { index: 2 },
      { code: 'truncated' },
    ],
  });
});
