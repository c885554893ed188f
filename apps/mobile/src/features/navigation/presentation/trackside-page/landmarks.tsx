import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Section, Text } from '@/core/components';
import { useMediaUri } from '@/core/sync';
import { radii } from '@/core/theme';

function Landmark({ photo, label }: { photo: string; label: string }) {
  const { t } = useTranslation('navigation');
  const { uri, failure } = useMediaUri(photo);
  const [brokenUri, setBrokenUri] = useState<string>();
  if (failure || (uri && uri === brokenUri)) {
    return (
      <Card>
        <Text variant="detail" muted>
          {t('trackside.photoOffline', { label })}
        </Text>
      </Card>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={uri ? { uri, cacheKey: photo } : null}
      contentFit="contain"
      onError={() => setBrokenUri(uri ?? undefined)}
      style={styles.photo}
    />
  );
}

export function Landmarks({ photos }: { photos: string[] }) {
  const { t } = useTranslation('navigation');
  return (
    <Section title={t('trackside.landmarks')}>
      <Column gap="sm">
        {photos.map((photo, index) => (
          <Landmark
            key={photo}
            photo={photo}
            label={t('trackside.photo', { number: index + 1 })}
          />
        ))}
        {photos.length === 0 && (
          <Text variant="detail" muted>
            {t('trackside.noLandmarks')}
          </Text>
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.block },
});
