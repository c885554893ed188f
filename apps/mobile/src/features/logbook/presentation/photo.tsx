import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/core/components';
import { isUnreachable } from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';
import { useMediaUri } from '@/core/sync';
import { makeStyles, radii, spacing } from '@/core/theme';

interface PhotoProps {
  photo: string;
  /** Given for the whole picture; a thumbnail is named by its button. */
  label?: string;
}

/** A stored or queued photo that fills its parent. */
export function Photo({ photo, label }: PhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const failureText = useFailureText();
  const { uri, failure } = useMediaUri(photo);
  const [brokenUri, setBrokenUri] = useState<string>();
  const isMissing = failure !== null || (!!uri && uri === brokenUri);

  return (
    <View style={styles.frame}>
      {isMissing && <Icon icon={ImageOff} tone="neutral" />}
      {isMissing && !!label && (
        <Text variant="detail" muted centered>
          {failure && !isUnreachable(failure)
            ? failureText(failure)
            : t('onlineOnly')}
        </Text>
      )}
      {!isMissing && !uri && <ActivityIndicator aria-hidden />}
      {!isMissing && !!uri && (
        <Image
          // The address is signed anew each time; the picture stays the same.
          source={{ uri, cacheKey: photo }}
          cachePolicy="memory"
          recyclingKey={photo}
          contentFit={label ? 'contain' : 'cover'}
          accessibilityLabel={label ?? ''}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.block,
  },
}));
