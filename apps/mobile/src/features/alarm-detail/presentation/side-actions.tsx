import { type Alarm, type Asset, refusalOf } from '@fault-tracker/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { ActionTile, Tiles } from '@/core/components';
import { useUser } from '@/core/sync';
import { navigateTo } from '@/features/assets/presentation/open-asset';
import { openDocuments } from '@/features/documents/presentation/open-documents';
import { openFix } from '@/features/guides/presentation/routes';
import { openEditor } from '@/features/logbook/presentation/open-editor';

import { useNextStep } from './main-actions';

interface SideActionsProps {
  alarm: Alarm;
  asset: Asset | undefined;
  onClose: () => void;
}

export function SideActions({ alarm, asset, onClose }: SideActionsProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const user = useUser();
  const { step, hasGuide } = useNextStep(alarm);
  const closeIsNext = step === 'close';
  const { id: alarmId, assetId } = alarm;
  return (
    <Tiles>
      <ActionTile
        icon={Navigation}
        label={t('common:action.navigate')}
        onPress={() => navigateTo(assetId)}
      />
      <ActionTile
        icon={BookOpen}
        label={t('common:action.documents')}
        onPress={() => openDocuments(asset?.type)}
      />
      <ActionTile
        icon={NotebookPen}
        label={t('common:action.logbook')}
        onPress={() => openEditor({ assetId, alarmId })}
      />
      {closeIsNext && hasGuide && (
        <ActionTile
          icon={Wrench}
          label={t('action.fix')}
          onPress={() => openFix(alarmId)}
        />
      )}
      {!closeIsNext && !refusalOf(alarm, 'close', user) && (
        <ActionTile icon={Check} label={t('action.close')} onPress={onClose} />
      )}
    </Tiles>
  );
}
