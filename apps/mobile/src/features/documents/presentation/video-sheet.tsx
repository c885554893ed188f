import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  openInBrowser,
  Sheet,
  VideoPlayer,
} from '@/core/components';

interface VideoSheetProps {
  title: string;
  uri: string;
  onClose: () => void;
}

export function VideoSheet({ title, uri, onClose }: VideoSheetProps) {
  const { t } = useTranslation('documents');
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <Sheet title={title} onClose={onClose}>
      {failedUri === uri ? (
        // A link may lead to a page that holds the video, not to the file.
        <EmptyState
          icon={VideoOff}
          title={t('video.failed')}
          action={{
            label: t('video.inBrowser'),
            onPress: () => openInBrowser(uri),
          }}
        />
      ) : (
        <VideoPlayer uri={uri} label={title} onError={setFailedUri} />
      )}
    </Sheet>
  );
}
