import { faultReportSchema } from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, goBack, Page, Text } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useRouteParams } from '@/core/routing';
import { useAlarm } from '@/core/sync';
import { AssetPicker } from '@/features/assets/presentation/asset-picker';
import { useServices } from '@/wiring';

const formSchema = faultReportSchema.pick({ assetId: true });

/** Gives another asset to a report that was refused because its own is retired. */
export function MoveReportPage() {
  const { t } = useTranslation('alarms');
  const { id } = useRouteParams<{ id: string }>();
  const { sync } = useServices();
  const noticeFailure = useFailureNotice();
  const report = useAlarm(id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { assetId: '' },
  });
  const submit = handleSubmit(async ({ assetId }) => {
    if (noticeFailure(await sync.moveReport(id, assetId)).isOk()) goBack();
  });

  return (
    <Page
      title={t('report.title')}
      footer={
        <Button
          label={t('report.submit')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text selectable>{report?.description}</Text>
      <AssetPicker control={control} name="assetId" />
    </Page>
  );
}
