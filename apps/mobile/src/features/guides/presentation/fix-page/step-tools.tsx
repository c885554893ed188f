import type { Alarm } from '@fault-tracker/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { ActionTile, showNotice, Tiles } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useAsset } from '@/core/sync';
import { openDocuments } from '@/features/documents/presentation/open-documents';
import { useServices } from '@/wiring';

/** A photo for the logbook and the asset's documents, without leaving the fix. */
export function StepTools({ alarm, step }: { alarm: Alarm; step: string }) {
  const { t } = useTranslation('guides');
  const { photos, enqueue } = useServices();
  const noticeFailure = useFailureNotice(t('photo.notSaved'));
  const { id: alarmId, assetId } = alarm;
  const assetType = useAsset(assetId)?.type;

  async function takePhoto() {
    const [photo] = await photos.pick('camera', 1);
    if (!photo) return;
    if (photo.isErr()) return void noticeFailure(photo);
    const text = t('photo.caption', { step });
    const queued = await enqueue({
      kind: 'create_entry',
      assetId,
      alarmId,
      text,
      photos: [photo.value],
    });
    if (noticeFailure(queued).isOk())
      showNotice({ tone: 'success', title: t('photo.saved') });
  }

  return (
    <Tiles>
      <ActionTile
        icon={Camera}
        label={t('photo.take')}
        onPress={() => void takePhoto()}
      />
      <ActionTile
        icon={BookOpen}
        label={t('documents')}
        onPress={() => openDocuments(assetType)}
      />
    </Tiles>
  );
}
