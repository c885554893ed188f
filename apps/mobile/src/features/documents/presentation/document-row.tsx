import type { EquipmentDocument } from '@fault-tracker/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, openInBrowser, Shimmer } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useIsOnline } from '@/core/sync';
import { dotted } from '@/core/translations';
import { useServices } from '@/wiring';

import { VideoSheet } from './video-sheet';

interface DocumentRowProps {
  document: EquipmentDocument;
  /** Names the asset type, in a list that mixes them. */
  withType?: boolean;
}

export function DocumentRow({ document, withType }: DocumentRowProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { media } = useServices();
  const showFailure = useFailureNotice();
  const isOnline = useIsOnline();
  const [isOpening, setOpening] = useState(false);
  const [videoUri, setVideoUri] = useState<string>();
  const { title, kind, language, url } = document;
  const about = dotted(
    withType && t(`common:assetType.${document.assetType}`),
    t(`kind.${kind}`),
    language.toUpperCase(),
  );

  async function open() {
    setOpening(true);
    const link = await media.resolve(url);
    setOpening(false);
    if (link.isErr()) showFailure(link);
    else if (kind === 'video') setVideoUri(link.value);
    else openInBrowser(link.value);
  }

  return (
    <>
      {isOnline ? (
        <ListRow
          icon={kind === 'video' ? Play : FileText}
          tone="action"
          title={title}
          subtitle={about}
          onPress={open}
        >
          {isOpening && <Shimmer />}
        </ListRow>
      ) : (
        <ListRow
          icon={CloudOff}
          title={title}
          subtitle={dotted(about, t('common:onlineOnly'))}
        />
      )}
      {videoUri && (
        <VideoSheet
          title={title}
          uri={videoUri}
          onClose={() => setVideoUri(undefined)}
        />
      )}
    </>
  );
}
