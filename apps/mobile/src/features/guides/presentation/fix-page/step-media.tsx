import type { KnowledgeNode } from '@fault-tracker/contract';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Shimmer } from '@/core/components';
import { useIsOnline, useMediaUri } from '@/core/sync';
import { makeStyles, radii } from '@/core/theme';

/** A step's picture or video. Whatever becomes of it, the step can be answered. */
export function StepMedia({ node }: { node: KnowledgeNode }) {
  const { t } = useTranslation(['guides', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { uri, failure } = useMediaUri(node.mediaUrl);
  const [failedUri, setFailedUri] = useState<string>();
  if (!node.mediaUrl) return null;

  if (!isOnline)
    return (
      <Banner tone="neutral" icon={ImageOff} title={t('common:onlineOnly')} />
    );
  if (failure || (uri && uri === failedUri)) {
    return <Banner tone="neutral" icon={ImageOff} title={t('media.failed')} />;
  }
  return (
    <View style={styles.frame}>
      {!uri ? (
        <Shimmer />
      ) : node.mediaKind === 'video' ? (
        <Video uri={uri} onError={setFailedUri} />
      ) : (
        <Image
          source={uri}
          alt={t('media.picture')}
          contentFit="contain"
          onError={() => setFailedUri(uri)}
          style={styles.media}
        />
      )}
    </View>
  );
}

function Video({
  uri,
  onError,
}: {
  uri: string;
  onError: (uri: string) => void;
}) {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError(uri);
    });
    return () => subscription.remove();
  }, [player, uri, onError]);
  return (
    <VideoView
      player={player}
      aria-label={t('media.video')}
      style={styles.media}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
  media: { width: '100%', height: '100%' },
}));
