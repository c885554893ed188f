import type { Alarm, Asset } from '@fault-tracker/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { ActionTile, Tiles } from '@/core/components';
import { navigateTo } from '@/features/assets/presentation/open-asset';
import { openDocuments } from '@/features/documents/presentation/open-documents';
import { openEditor } from '@/features/logbook/presentation/open-editor';

import type { AlarmActions } from './use-alarm-actions';

interface SideActionsProps {
  alarm: Alarm;
  asset: Asset | undefined;
  actions: AlarmActions;
}

export function SideActions({ alarm, asset, actions }: SideActionsProps) {
  const { t } = useTranslation(['alarms', 'common']);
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
      {actions.others.includes('close') && (
        <ActionTile
          icon={Check}
          label={t('action.close')}
          onPress={actions.buttons.close.onPress}
        />
      )}
    </Tiles>
  );
}
