import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { PhotoField } from '@/features/logbook/presentation/photo-field';
import { useServices } from '@/wiring';

import { useOrigin } from './use-open-feedback';

interface ScreenshotFieldProps {
  value: string | null;
  onChange: (screenshot: string | null) => void;
  isBusy: boolean;
  onBusyChange: (isBusy: boolean) => void;
}

export function ScreenshotField({
  value,
  onChange,
  isBusy,
  onBusyChange,
}: ScreenshotFieldProps) {
  const { t } = useTranslation('feedback');
  const { photos } = useServices();
  const showFailure = useFailureNotice();
  const { picture } = useOrigin();

  async function attach(uri: string) {
    onBusyChange(true);
    showFailure((await photos.keep(uri)).map(onChange));
    onBusyChange(false);
  }

  return (
    <Column gap="sm">
      <PhotoField
        max={1}
        label={t('screenshot')}
        photos={value ? [value] : []}
        onChange={([photo]) => onChange(photo ?? null)}
        onBusyChange={onBusyChange}
      />
      {!value && !!picture && (
        <Button
          variant="secondary"
          icon={Smartphone}
          label={t('attach')}
          busy={isBusy}
          onPress={() => attach(picture)}
        />
      )}
    </Column>
  );
}
