import { mediaUrlOf } from '@fault-tracker/contract';
import { millisecondsInHour } from 'date-fns/constants';

import { iso } from '../../core/clock';
import { ProblemError } from '../../core/problem';
import type { Services } from '../../core/services';

/** Long enough to play a video, whose player keeps asking for ranges. */
const LINK_LIFE_MS = millisecondsInHour;
const PURPOSE = 'media-link';

export function signLink(
  { secrets, clock }: Services,
  orgId: string,
  id: string,
) {
  const expires = clock.now() + LINK_LIFE_MS;
  const signature = secrets.sign(PURPOSE, `${id}.${orgId}.${expires}`);
  return {
    url: `${mediaUrlOf(id)}?token=${orgId}.${expires}.${signature}`,
    expiresAt: iso(expires),
  };
}

/** The organisation that a link's token was signed for; otherwise a 401. */
export function organisationOfLink(
  { secrets, clock }: Services,
  id: string,
  token: string,
) {
  const [orgId = '', expires, signature = ''] = token.split('.');
  const isValid =
    secrets.verify(PURPOSE, `${id}.${orgId}.${expires}`, signature) &&
    Number(expires) > clock.now();
  if (!isValid) {
    throw new ProblemError(
      'unauthenticated',
      'The link is wrong or has expired',
    );
  }
  return orgId;
}
