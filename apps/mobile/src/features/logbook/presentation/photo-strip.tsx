import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Press, Row, Sheet } from '@/core/components';
import { sizes, spacing } from '@/core/theme';

import { Photo } from './photo';

interface PhotoStripProps {
  photos: readonly string[];
  onRemove?: (photo: string) => void;
}

/** Thumbnails, each of which opens the viewer. */
export function PhotoStrip({ photos, onRemove }: PhotoStripProps) {
  const { t } = useTranslation('logbook');
  const [viewed, setViewed] = useState<string>();
  if (photos.length === 0) return null;

  return (
    <Row wrap>
      {photos.map((photo, index) => {
        const place = { number: index + 1, total: photos.length };
        return (
          <View key={photo}>
            <Press
              aria-label={t('photo.numbered', place)}
              onPress={() => setViewed(photo)}
              style={onRemove ? styles.removable : styles.thumbnail}
            >
              <Photo photo={photo} />
            </Press>
            {onRemove && (
              <View style={styles.corner}>
                <IconButton
                  icon={X}
                  label={t('photo.remove', place)}
                  onPress={() => onRemove(photo)}
                />
              </View>
            )}
          </View>
        );
      })}
      {!!viewed && photos.includes(viewed) && (
        <Viewer photos={photos} viewed={viewed} onView={setViewed} />
      )}
    </Row>
  );
}

interface ViewerProps {
  photos: readonly string[];
  viewed: string;
  onView: (photo: string | undefined) => void;
}

function Viewer({ photos, viewed, onView }: ViewerProps) {
  const { t } = useTranslation('logbook');
  const index = photos.indexOf(viewed);
  const title = t('photo.numbered', {
    number: index + 1,
    total: photos.length,
  });
  const steps = [
    { label: t('photo.previous'), icon: ChevronLeft, to: photos[index - 1] },
    { label: t('photo.next'), icon: ChevronRight, to: photos[index + 1] },
  ];
  const footer = photos.length > 1 && (
    <Row>
      {steps.map(({ to, ...step }) => (
        <Button
          {...step}
          key={step.label}
          fill
          variant="secondary"
          disabled={!to}
          onPress={() => onView(to)}
        />
      ))}
    </Row>
  );
  return (
    <Sheet
      scroll={false}
      title={title}
      footer={footer}
      onClose={() => onView(undefined)}
    >
      <Photo photo={viewed} label={title} />
    </Sheet>
  );
}

/** Leaves room to tap the picture beside its remove button. */
const REMOVABLE_SIZE = 2 * sizes.touch + spacing.md;

const styles = StyleSheet.create({
  thumbnail: { width: sizes.disc.lg, height: sizes.disc.lg },
  removable: { width: REMOVABLE_SIZE, height: REMOVABLE_SIZE },
  corner: { position: 'absolute', top: spacing.hair, right: spacing.hair },
});
