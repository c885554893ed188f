import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

interface VideoPlayerProps {
  uri: string;
  label: string;
  onError: (uri: string) => void;
}

export function VideoPlayer({ uri, label, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError(uri);
    });
    return () => subscription.remove();
  }, [player, uri, onError]);
  return <VideoView player={player} aria-label={label} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9 },
});
