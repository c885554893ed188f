import type { EquipmentDocument } from '@fault-tracker/contract';

import { invalidFile } from '../../core/problem';

interface FileType {
  kind: EquipmentDocument['kind'];
  contentType: string;
  start: RegExp;
}

// Videos that both phone platforms play. Pictures such as HEIC also begin with
// `ftyp`, so the brand that follows it decides.
const FILE_TYPES: FileType[] = [
  {
    kind: 'pdf',
    contentType: 'application/pdf',
    start: /^(\xEF\xBB\xBF)?\s*%PDF-/,
  },
  { kind: 'video', contentType: 'video/quicktime', start: /^.{4}ftypqt/s },
  {
    kind: 'video',
    contentType: 'video/mp4',
    start: /^.{4}ftyp(iso|mp4|avc1|M4V|dash|MSNV|XAVC|3gp)/s,
  },
];

/** Judged by the content, since a name or a declared type may be anything. */
export function fileTypeOf(file: Buffer): FileType {
  const head = file.toString('latin1', 0, 64);
  const type = FILE_TYPES.find(({ start }) => start.test(head));
  if (type) return type;
  throw invalidFile('file: Not a PDF, or an MP4 or MOV video');
}
