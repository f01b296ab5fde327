import { useCallback, useState } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { useHoldCapture } from './loading';

export function Picture({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }) {
    const [settled, setSettled] = useState<string | null>(null);
    const settle = useCallback(() => setSettled(uri), [uri]);
    useHoldCapture(settled !== uri);
    return <Image source={{ uri }} fadeDuration={0} onLoadEnd={settle} style={style} />;
}
