import type { LngLat } from '@fault-tracker/contract';
import * as z from 'zod';

import { MAX_NESTING, outlineJson } from '../../core/json-outline';
import { invalidFile } from '../../core/problem';

export interface TaggedLine {
  points: LngLat[];
  tags: Record<string, unknown>;
}

const geometrySchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
});

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: geometrySchema.nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const fileSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('FeatureCollection'),
    features: z.array(z.unknown()),
  }),
  featureSchema,
  geometrySchema.extend({ type: z.enum(['LineString', 'MultiLineString']) }),
]);

function parseJson(text: string): unknown {
  if (outlineJson(text).isTooDeep) {
    throw invalidFile(`The file is nested more than ${MAX_NESTING} deep`);
  }
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw invalidFile('The file is not JSON; GeoJSON is expected');
  }
}

function readFeatures(text: string): unknown[] {
  const file = fileSchema.safeParse(parseJson(text)).data;
  if (!file) {
    throw invalidFile(
      'The file is not a GeoJSON FeatureCollection, Feature or line',
    );
  }
  if (file.type === 'FeatureCollection') return file.features;
  return [file.type === 'Feature' ? file : { type: 'Feature', geometry: file }];
}

const isDegrees = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit;

// Checked by hand, to stop at the first of what may be a million mistakes.
function readPoints(line: unknown, where: string): LngLat[] {
  if (!Array.isArray(line) || line.length < 2) {
    throw invalidFile(`${where} has a line with fewer than two points`);
  }
  return line.map((point: unknown) => {
    const [lng, lat]: unknown[] = Array.isArray(point) ? point : [];
    if (isDegrees(lng, 180) && isDegrees(lat, 90)) return [lng, lat];
    throw invalidFile(
      `${where} has a point that is not [longitude, latitude] in degrees (WGS 84)`,
    );
  });
}

/**
 * The LineStrings and MultiLineStrings of a file, and how many features were
 * something else.
 *
 * @throws {ProblemError} when it is not GeoJSON or holds no line.
 */
export function readLines(text: string) {
  const lines: TaggedLine[] = [];
  let skipped = 0;
  readFeatures(text).forEach((value, index) => {
    const where = `Feature ${index + 1}`;
    const feature = featureSchema.safeParse(value).data;
    if (!feature) throw invalidFile(`${where} is not a GeoJSON Feature`);

    const { type, coordinates } = feature.geometry ?? {};
    if (type !== 'LineString' && type !== 'MultiLineString') {
      skipped += 1;
      return;
    }
    const parts: unknown[] =
      type === 'MultiLineString' && Array.isArray(coordinates)
        ? coordinates
        : [coordinates];
    const tags = feature.properties ?? {};
    for (const part of parts) {
      lines.push({ points: readPoints(part, where), tags });
    }
  });
  if (lines.length === 0) {
    throw invalidFile('The file has no LineString or MultiLineString');
  }
  return { lines, skipped };
}
