import { clipText } from '@fault-tracker/contract';

/** Longer links are cut off or refused by some mail apps and browsers. */
export const MAX_LINK_LENGTH = 2000;
const MAX_SUBJECT_CHARACTERS = 80;

/** What support needs to know, as it is read out and e-mailed. */
export interface SupportSummary {
  subject: string;
  facts: string[];
  stepsHeading: string;
  steps: string[];
}

export const summaryText = ({ facts, stepsHeading, steps }: SupportSummary) =>
  [...facts, ...(steps.length > 0 ? ['', stepsHeading, ...steps] : [])].join(
    '\n',
  );

const encode = (text: string) =>
  encodeURIComponent(text.replace(/\r\n?|\n/g, '\r\n'));

/**
 * A `mailto:` link with the summary written in. To fit, the earliest steps give
 * way to `omissionNote`, and after that long facts are shortened.
 */
export function mailLinkOf(
  address: string,
  summary: SupportSummary,
  omissionNote: (count: number) => string,
): string {
  const to = encode(address.trim()).replace('%40', '@');

  const link = (omitted: number, lineLength: number) => {
    const subject = clipText(
      summary.subject.replace(/\s+/g, ' '),
      Math.min(lineLength, MAX_SUBJECT_CHARACTERS),
    );
    const body = summaryText({
      ...summary,
      facts: summary.facts.map((fact) => clipText(fact, lineLength)),
      steps: [
        ...(omitted > 0 ? [omissionNote(omitted)] : []),
        ...summary.steps.slice(omitted),
      ],
    });
    return `mailto:${to}?subject=${encode(subject)}&body=${encode(body)}`;
  };

  let omitted = 0;
  let lineLength = 256;
  while (link(omitted, lineLength).length > MAX_LINK_LENGTH && lineLength > 8) {
    if (omitted < summary.steps.length) omitted += 1;
    else lineLength /= 2;
  }
  return link(omitted, lineLength);
}
