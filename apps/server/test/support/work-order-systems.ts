import { outboundHttp } from '../../src/core/outbound-http';
import { startMaximoStandIn } from '../../src/demo/stand-ins/maximo';
import { startSapStandIn } from './sap-stand-in';

export const SYSTEMS = [
  { name: 'Maximo', start: startMaximoStandIn, maxAssetId: 25 },
  { name: 'SAP', start: startSapStandIn, maxAssetId: 40 },
];

export const loopbackHttp = (timeoutMs = 10_000) =>
  outboundHttp({ allowedHosts: ['127.0.0.1'], timeoutMs });

export const sampleOrder = (changes = {}) => ({
  alarmId: '0190a8c0-0000-7000-8000-000000000001',
  reference: 'K7M2P9Q4RS',
  assetId: 'P-214A',
  assetName: 'Points 214A',
  faultCode: 'PTS-NO-DET',
  severity: 'critical',
  description: 'No detection in reverse after throw',
  raisedAt: new Date('2026-07-01T22:30:05Z'),
  acknowledgedAt: new Date('2026-07-01T22:32:00Z'),
  clearedAt: new Date('2026-07-01T23:10:00Z'),
  closedAt: new Date('2026-07-01T23:15:00Z'),
  closedBy: 'Night Maintainer',
  resolutionCode: 'ADJUSTED',
  resolutionNote: 'Detection rod reset',
  guidedPath: ['Motor runs: Yes', 'Obstruction: No'],
  ...changes,
});
