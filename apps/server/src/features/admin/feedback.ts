import { feedbackAdminApi } from '@fault-tracker/contract/admin';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { route } from '../../core/http/route';
import { readNewestFirst } from '../../core/paging';
import { users } from '../accounts/tables';
import { feedback } from '../feedback/tables';

const fields = {
  ...getTableColumns(feedback),
  userName: users.displayName,
  userEmail: users.email,
};

export const feedbackRoute = route(
  feedbackAdminApi.list,
  ({ scope, query: { type, ...page } }) =>
    readNewestFirst(feedback, 'createdAt', page, (afterCursor) =>
      scope
        .selectFields(
          fields,
          feedback,
          and(afterCursor, type && eq(feedback.type, type)),
        )
        .innerJoin(users, eq(users.id, feedback.userId)),
    ),
);
