import type { GuideDraft } from '@fault-tracker/contract';
import {
  GUIDE_FILE_FORMAT,
  GUIDE_FILE_LIMITS,
  type GuideFile,
  guideFileSchema,
} from '@fault-tracker/contract/admin';
import * as z from 'zod';

import { downloadJson, readJson } from '../../core/files';

const SHOWN_MISTAKES = 20;

export const exportGuides = (name: string, guides: GuideDraft[]) =>
  downloadJson(`${name}.json`, { format: GUIDE_FILE_FORMAT, guides });

/** Throws with one line for each mistake in the file. */
export async function readGuideFile(file: File): Promise<GuideFile> {
  const content = await readJson(file, GUIDE_FILE_LIMITS.bytes);
  const parsed = guideFileSchema.safeParse(content);
  if (parsed.success) return parsed.data;

  const { issues } = parsed.error;
  const lines = issues
    .slice(0, SHOWN_MISTAKES)
    .map(
      ({ path, message }) => `${z.core.toDotPath(path) || 'file'}: ${message}`,
    );
  if (issues.length > lines.length) {
    lines.push(`And ${issues.length - lines.length} more.`);
  }
  throw new Error(
    [`Nothing was imported from ${file.name}.`, ...lines].join('\n'),
  );
}
