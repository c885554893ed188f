import {
  ALARMS_SEARCHED_FOR_CODES,
  type MissingGuide,
} from '@fault-tracker/contract/admin';
import { isNotNull, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { alarms } from '../alarms/tables';
import { guides } from './tables';

export const listMissingGuides = (scope: Reader) =>
  scope.rowsAsJson<MissingGuide>(sql`
    select min(fault_code) as "faultCode", count(*) as alarms,
      min(description) as description
    from (
      select fault_code, description from ${alarms}
      where ${scope.owns(alarms)}
      order by revision desc limit ${ALARMS_SEARCHED_FOR_CODES}
    ) as recent
    where upper(fault_code) not in (
      select upper(fault_code) from ${guides}
      where ${scope.owns(guides, isNotNull(guides.draft))})
    group by upper(fault_code)
    order by alarms desc, 1`);
