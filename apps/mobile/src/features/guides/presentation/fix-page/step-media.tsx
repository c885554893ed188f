import type { Guide, KnowledgeNode } from '@fault-tracker/contract';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ok } from 'neverthrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Shimmer, VideoPlayer } from '@/core/components';
import { useIsOnline, useMediaUri, useServerQuery } from '@/core/sync';
import { makeStyles, radii } from '@/core/theme';
import { useServices } from '@/wiring';

/** A step's picture or video. Whatever becomes of it, the step can be answered. */
export function StepMedia({
  guide,
  node,
}: {
  guide: Guide;
  node: KnowledgeNode;
}) {
  return (
    node.mediaUrl && <Media guide={guide} node={node} url={node.mediaUrl} />
  );
}

function Media({
  guide,
  node,
  url,
}: {
  guide: Guide;
  node: KnowledgeNode;
  url: string;
}) {
  const { t } = useTranslation(['guides', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { guidePictures } = useServices();
  const kept = useServerQuery(
    ['guide-picture', guide.version, url],
    async () => ok(await guidePictures.uriOf(guide, url)),
    { staleTime: 0 },
  );
  const needsServer = !kept.isLoading && !kept.data;
  const { uri: link, failure } = useMediaUri(needsServer ? url : null);
  const uri = kept.data ?? link;
  const [failedUri, setFailedUri] = useState<string>();

  if (needsServer && !isOnline) {
    return (
      <Banner tone="neutral" icon={ImageOff} title={t('common:onlineOnly')} />
    );
  }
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
