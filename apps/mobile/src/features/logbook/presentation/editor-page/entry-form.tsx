import { MAX_ENTRY_LENGTH, MAX_ENTRY_PHOTOS } from '@fault-tracker/contract';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  confirmDiscard,
  FormTextField,
  Page,
} from '@/core/components';
import { useAlarm, useAsset } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { AssetPicker } from '@/features/assets/presentation/asset-picker';

import type { Draft, EditorTarget } from '../../domain/draft';
import { PhotoField } from '../photo-field';
import { DeleteButton } from './delete-button';
import { useEntryForm } from './use-entry-form';

interface EntryFormProps {
  target: EditorTarget;
  initial: Draft;
  /** Given when the form starts from a draft that was left unsaved. */
  onDiscardDraft?: () => void;
}

export function EntryForm({ target, initial, onDiscardDraft }: EntryFormProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const format = useFormat();
  const { control, save, isSaving, isDraftKept } = useEntryForm(
    target,
    initial,
  );
  const [isAddingPhotos, setAddingPhotos] = useState(false);
  const [assetId, text] = useWatch({ control, name: ['assetId', 'text'] });
  const asset = useAsset(assetId);
  const alarm = useAlarm(initial.alarmId ?? '');
  const { original } = initial;
  const choosesAsset = !original && !target.assetId && !alarm;
  const max = format.number(MAX_ENTRY_LENGTH);

  return (
    <Page
      title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={choosesAsset ? '' : dotted(asset?.name, alarm?.faultCode)}
      action={original && <DeleteButton entry={original} />}
      footer={
        <Button
          label={t('common:action.save')}
          busy={isSaving}
          disabled={isAddingPhotos}
          onPress={save}
        />
      }
    >
      {!isDraftKept && (
        <Banner
          alert
          tone="critical"
          icon={HardDrive}
          title={t('editor.draftNotKept')}
        />
      )}
      {choosesAsset && <AssetPicker control={control} name="assetId" />}
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('editor.text')}
        placeholder={t('editor.placeholder')}
        hint={t('editor.length', { length: format.number(text.length), max })}
        invalidMessage={t('editor.textInvalid', { max })}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            label={t('editor.photos')}
            max={MAX_ENTRY_PHOTOS}
            photos={field.value}
            onChange={field.onChange}
            onBusyChange={setAddingPhotos}
          />
        )}
      />
      {onDiscardDraft && (
        <Banner
          tone="action"
          icon={History}
          title={t('editor.draftRestored')}
        />
      )}
      {onDiscardDraft && (
        <Button
          compact
          variant="plain"
          label={t('editor.discardDraft')}
          onPress={async () => (await confirmDiscard()) && onDiscardDraft()}
        />
      )}
    </Page>
  );
}
