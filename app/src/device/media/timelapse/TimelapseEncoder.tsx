import { StyleSheet, View } from 'react-native';
import type { TimelapseEncoderProps } from '../../../interfaces/media/sharing';
import EncoderPage from './EncoderPage';

// A system may pause a web view that has no size or is off the screen.
const styles = StyleSheet.create({ speck: { position: 'absolute', width: 1, height: 1 } });

export default function TimelapseEncoder(props: TimelapseEncoderProps) {
    // Left alone, a web view that runs out of memory reloads and tries again without end.
    const giveUp = () => void props.onFailed('The system stopped the video encoder');
    return (
        <View aria-hidden style={styles.speck}>
            <EncoderPage
                {...props}
                dom={{ onContentProcessDidTerminate: giveUp, onRenderProcessGone: giveUp }}
            />
        </View>
    );
}
