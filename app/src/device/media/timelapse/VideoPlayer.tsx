import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../../../interfaces/media/sharing';

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

export default function VideoPlayer({ uri, label }: VideoPlayerProps) {
    const player = useVideoPlayer(uri, (created) => {
        created.loop = true;
        created.muted = true;
        created.audioMixingMode = 'mixWithOthers';
    });
    useEffect(() => player.play(), [player]);
    return <VideoView player={player} aria-label={label} playsInline style={styles.video} />;
}
