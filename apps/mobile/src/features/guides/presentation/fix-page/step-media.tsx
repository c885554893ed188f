import type { KnowledgeNode } from '@fault-tracker/contract';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Shimmer, VideoPlayer } from '@/core/components';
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
        <VideoPlayer
          label={t('media.video')}
          uri={uri}
          onError={setFailedUri}
        />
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

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
  media: { width: '100%', height: '100%' },
}));
