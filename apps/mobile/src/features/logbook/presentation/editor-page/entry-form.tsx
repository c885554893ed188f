import {
  assetIdSchema,
  entryNoteSchema,
  entryTextSchema,
  MAX_ENTRY_LENGTH,
  MAX_ENTRY_PHOTOS,
} from '@fault-tracker/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormTextField, goBack, Page } from '@/core/components';
import { DraftNotices, type OpenDraft, useDraftForm } from '@/core/drafts';
import { useAlarm, useAsset, useLogbookEntries } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { AssetPicker } from '@/features/assets/presentation/asset-picker';

import {
  commandOf,
  type Content,
  contentSchema,
  type EditorTarget,
  type EntryDraft,
} from '../../domain/draft';
import { FixRecord } from '../fix-record';
import { PhotoField } from '../photo-field';
import { DeleteButton } from './delete-button';

const formSchema = contentSchema.extend({
  assetId: assetIdSchema,
  text: entryTextSchema,
});
/** A guided fix's entry needs no note. */
const noteSchema = formSchema.extend({ text: entryNoteSchema });

interface EntryFormProps {
  target: EditorTarget;
  draft: OpenDraft<EntryDraft>;
  initial: Content;
}

export function EntryForm({ target, draft, initial }: EntryFormProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const format = useFormat();
  const { control, submit, isSubmitting, isAtRisk } = useDraftForm({
    draft,
    initial,
    schema: initial.original?.guidedFix ? noteSchema : formSchema,
    commandOf,
    onSubmitted: goBack,
  });
  const [isAddingPhotos, setAddingPhotos] = useState(false);
  const [assetId, text] = useWatch({ control, name: ['assetId', 'text'] });
  const asset = useAsset(assetId);
  const alarm = useAlarm(initial.alarmId ?? '');
  const { original } = initial;
  const latest = useLogbookEntries({ assetId: initial.assetId }).find(
    ({ id }) => id === original?.id,
  );
  const isTooLate = !!target.entryId && !original;
  const choosesAsset = !target.entryId && !target.assetId && !alarm;
  const max = format.number(MAX_ENTRY_LENGTH);

  return (
    <Page
      title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={choosesAsset ? '' : dotted(asset?.name, alarm?.faultCode)}
      action={original && <DeleteButton entry={original} />}
      footer={
        <Button
          label={t('common:action.save')}
          busy={isSubmitting}
          disabled={isAddingPhotos}
          onPress={submit}
        />
      }
    >
      <DraftNotices draft={draft} isAtRisk={isAtRisk} />
      {isTooLate && (
        <Banner tone="major" icon={Clock} title={t('editor.tooLate')} />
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
      {latest && <FixRecord entry={latest} />}
    </Page>
  );
}
