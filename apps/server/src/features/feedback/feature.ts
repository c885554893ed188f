import { randomUUID } from 'node:crypto';

import { feedbackApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { invalidField } from '../../core/problem';
import { attachMedia } from '../media/store';
import { feedback } from './tables';

export const feedbackFeature: Feature = {
  routes: [
    route(feedbackApi.send, ({ commit, user, body }) =>
      commit(async (tx) => {
        const { id = randomUUID(), occurredAt, sentAt, ...content } = body;
        const earlier = await tx.find(feedback, eq(feedback.id, id));
        if (earlier?.userId === user.id) return earlier;
        if (earlier) throw invalidField('id', 'Other feedback has this id');

        const urls = content.screenshotUrl ? [content.screenshotUrl] : [];
        await attachMedia(tx, 'screenshotUrl', urls);
        return tx.insert(feedback, {
          ...content,
          id,
          userId: user.id,
          createdAt: correctedTime({ occurredAt, sentAt }, tx.now),
        });
      }),
    ),
  ],
};
