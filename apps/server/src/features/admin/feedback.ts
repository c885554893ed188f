import { feedbackAdminApi } from '@fault-tracker/contract/admin';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { route } from '../../core/http/route';
import { newestFirst, toPage } from '../../core/paging';
import { users } from '../accounts/tables';
import { feedback } from '../feedback/tables';

const fields = {
  ...getTableColumns(feedback),
  userName: users.displayName,
  userEmail: users.email,
};

export const feedbackRoute = route(
  feedbackAdminApi.list,
  async ({ scope, query: { type, cursor, limit } }) => {
    const { where, order } = newestFirst(
      feedback.createdAt,
      feedback.id,
      cursor,
    );
    const rows = await scope
      .selectFields(
        fields,
        feedback,
        and(where, type && eq(feedback.type, type)),
      )
      .innerJoin(users, eq(users.id, feedback.userId))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, (row) => [row.createdAt, row.id]);
  },
);
