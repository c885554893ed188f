import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldFrame, Row } from '@/core/components';
import type { Failure } from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';
import type { PhotoSource } from '@/core/ports/types';
import { useServices } from '@/wiring';

import { PhotoStrip } from './photo-strip';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface PhotoFieldProps {
  label: string;
  photos: readonly string[];
  onChange: (photos: string[]) => void;
  max: number;
  /** Told while picked photos are being prepared, so that a save can wait. */
  onBusyChange?: (isBusy: boolean) => void;
}

export function PhotoField({
  label,
  photos,
  onChange,
  max,
  onBusyChange,
}: PhotoFieldProps) {
  const { t } = useTranslation('logbook');
  const services = useServices();
  const failureText = useFailureText();
  const [picking, setPicking] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  // Photos can be removed while others are being prepared.
  const latest = useRef(photos);
  useEffect(() => {
    latest.current = photos;
  });

  async function add(source: PhotoSource) {
    if (picking) return;
    setPicking(source);
    onBusyChange?.(true);
    const picked = await services.photos.pick(source, max - photos.length);
    setPicking(null);
    setFailure(picked.find((one) => one.isErr())?.error ?? null);
    const added = picked.flatMap((one) => one.unwrapOr([]));
    if (added.length > 0) onChange([...latest.current, ...added]);
    onBusyChange?.(false);
  }

  return (
    <FieldFrame
      label={label}
      hint={max > 1 ? t('photo.used', { used: photos.length, max }) : undefined}
      error={failure ? failureText(failure) : undefined}
    >
      <PhotoStrip
        photos={photos}
        onRemove={(photo) => onChange(photos.filter((one) => one !== photo))}
      />
      {photos.length < max && (
        <Row align="stretch">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              fill
              variant="secondary"
              icon={icon}
              label={t(`photo.${source}`)}
              busy={picking === source}
              onPress={() => add(source)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
