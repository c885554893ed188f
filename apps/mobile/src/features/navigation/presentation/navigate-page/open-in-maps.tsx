import type { Position } from '@fault-tracker/contract';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, showNotice } from '@/core/components';

import { mapsLinkOf } from '../../domain/maps-link';

export function OpenInMaps({ destination }: { destination: Position }) {
  const { t } = useTranslation('navigation');
  const open = () =>
    openURL(mapsLinkOf(destination, Platform.OS)).catch(() =>
      showNotice({ tone: 'major', title: t('navigate.noMapsApp') }),
    );
  return (
    <Button
      compact
      variant="secondary"
      icon={ExternalLink}
      label={t('navigate.openInMaps')}
      onPress={() => void open()}
    />
  );
}
