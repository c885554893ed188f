import {
  adminGuidesApi,
  ALARMS_SEARCHED_FOR_CODES,
} from '@fault-tracker/contract/admin';

import { DataTable } from '../../core/components/data-table';
import { Loaded } from '../../core/components/loaded';
import { Section } from '../../core/components/page';
import { RowLink } from '../../core/components/row-button';
import { formatNumber } from '../../core/format';
import { useCall } from '../../core/queries';

export function MissingGuides() {
  const missing = useCall(adminGuidesApi.missing, {});
  return (
    <Section
      title="Fault codes without a guide"
      description={`Seen in the latest ${formatNumber(ALARMS_SEARCHED_FOR_CODES)} alarms, the most frequent first.`}
    >
      <Loaded query={missing}>
        {(rows) => (
          <DataTable
            label="Fault codes without a guide"
            rows={rows}
            rowKey={(row) => row.faultCode}
            pageSize={20}
            empty="No alarm lacks a guide."
            columns={{
              'Fault code': (row) => row.faultCode,
              Description: (row) => row.description,
              Alarms: (row) => formatNumber(row.alarms),
            }}
            actions={({ faultCode }) => (
              <RowLink to={`edit?${new URLSearchParams({ faultCode })}`}>
                Write a guide
              </RowLink>
            )}
          />
        )}
      </Loaded>
    </Section>
  );
}
