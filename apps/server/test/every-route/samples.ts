import { randomUUID } from 'node:crypto';

import { mediaIdOf } from '@fault-tracker/contract';
import * as z from 'zod';

import { formOf } from '../support';
import { filesOf, guideOf, PHOTO } from '../support/used-railway';

/** What `:id` stands for, by the segment before it. */
const idsOf = (records) => ({
  alarms: records.alarm.id,
  assets: records.assetId,
  documents: records.document.id,
  keys: records.feedKey.id,
  logbook: records.entry.id,
  media: mediaIdOf(records.photoUrl),
  'planned-work': records.plannedWork.id,
  users: records.user.id,
});

/** Values for the fields that name a record, or that have a form of their own. */
const valuesOf = (records) => ({
  actionId: 'fix',
  alarmId: records.alarm.id,
  areaId: records.assetId,
  areaIds: [],
  assetId: records.assetId,
  assigneeId: records.user.id,
  authorId: records.user.id,
  contacts: [{ label: 'Signaller', phone: '020 7946 0018' }],
  events: [],
  faultCode: records.faultCode,
  fixed: true,
  guide: guideOf(records.mark),
  guidePhotos: [records.photoUrl],
  guides: [guideOf(records.mark)],
  language: 'de',
  languages: ['en'],
  nodeId: records.assetId,
  photoUrls: [records.photoUrl],
  resolutionCode: 'REPAIRED',
  resolutionCodes: ['REPAIRED'],
  screenshotUrl: records.photoUrl,
  supportEmail: 'support@example.test',
  supportPhone: '+44 20 7946 0000',
  until: new Date(Date.now() + 3_600_000).toISOString(),
  updatedAt: records.entry.updatedAt,
  url: 'https://manuals.example.test/points.pdf',
  version: 1,
});

const FORMATS = {
  'date-time': () => new Date().toISOString(),
  email: () => `${randomUUID()}@example.test`,
  uuid: randomUUID,
};

function sampleOf(schema, values, name = '') {
  if (name in values) return values[name];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sampleOf(choice, values);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([field, inner]) => [
          field,
          sampleOf(inner, values, field),
        ]),
      );
    case 'array':
      return [sampleOf(schema.items, values)];
    case 'boolean':
      return true;
    case 'string':
      return (
        FORMATS[schema.format]?.() ??
        ({ from: '60,25', to: '60.1,25' }[name] || 'Sample text')
      );
    default:
      return 1;
  }
}

const jsonSchemaOf = (schema) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function fileFor({ path }, mark) {
  const files = filesOf(mark);
  if (path.includes('/assets')) return files.assets;
  if (path.includes('/tracks')) return files.tracks;
  return path.includes('/documents') ? files.document : PHOTO;
}

/** A request made from a route's own schemas that names the given records. */
export function sampleRequest(endpoint, records) {
  const values = valuesOf(records);
  const id = idsOf(records)[/([\w-]+)\/:id/.exec(endpoint.path)?.[1]];
  const request = {};
  if (endpoint.params)
    request.params = sampleOf(jsonSchemaOf(endpoint.params), { ...values, id });
  if (endpoint.body)
    request.body = sampleOf(jsonSchemaOf(endpoint.body), values);
  if (endpoint.multipart) request.form = formOf(fileFor(endpoint, 'Sample'));
  if (!endpoint.query) return { request, filters: {} };

  const query = jsonSchemaOf(endpoint.query);
  const filters = sampleOf(query, values);
  request.query = Object.fromEntries(
    (query.required ?? []).map((name) => [name, filters[name]]),
  );
  return { request, filters };
}

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** Those that destroy something come last. */
export const routesOf = (server) => {
  const rank = ({ method }) =>
    ['GET', 'PUT', 'PATCH', 'POST', 'DELETE'].indexOf(method);
  return server.endpoints.toSorted((a, b) => rank(a) - rank(b));
};

/** The client whose credential opens a route. */
export const callerOf = (railway, { access }) =>
  access === 'feed' ? railway.feed : railway.admin;
