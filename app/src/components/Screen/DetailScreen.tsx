import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Deferred } from '../Layout/Deferred';
import { Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { BackButton } from './BackButton';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';
import { ScreenFrame } from './ScreenFrame';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { stylesheet } from './style';

interface DetailScreenProps {
    /** A map or a photo. It fills the top of the screen, and the cards start over its lower edge. */
    picture: ReactNode;
    actions?: ReactNode;
    footer?: ReactNode;
    /** Keeps the picture in view while the cards scroll, for a map that they are tied to. */
    pinned?: boolean;
}

const PICTURE_SHARE = 0.4;
const LARGE_TEXT_PICTURE_SHARE = 0.3;
const SCROLL_THROTTLE_MS = 32;

export function DetailScreen({
    picture,
    actions,
    footer,
    pinned,
    children,
}: PropsWithChildren<DetailScreenProps>) {
    const styles = useStyles(stylesheet);
    const { top } = useSafeAreaInsets();
    const pictureShare = useLargeText() ? LARGE_TEXT_PICTURE_SHARE : PICTURE_SHARE;
    const pictureHeight = useSafeAreaFrame().height * pictureShare;
    const barHeight = top + space.m + size.square + space.s;
    const [isScrolled, setIsScrolled] = useState(false);
    // Past this offset, content is clipped over a pinned picture, or passes under the top bar.
    const scrollThreshold = pinned ? 0 : pictureHeight - space.l - barHeight;
    const framedPicture = (
        <View style={{ height: pictureHeight }}>
            <Deferred>{picture}</Deferred>
        </View>
    );
    return (
        <ScreenFrame footer={footer}>
            {pinned && framedPicture}
            <ScrollView
                {...KEYBOARD_SCROLL_PROPS}
                scrollEventThrottle={SCROLL_THROTTLE_MS}
                onScroll={({ nativeEvent }) =>
                    setIsScrolled(nativeEvent.contentOffset.y > scrollThreshold)
                }
                style={pinned && [styles.overPicture, isScrolled && styles.opaque]}
            >
                {!pinned && framedPicture}
                <View style={[styles.content, !pinned && styles.overPicture]}>{children}</View>
            </ScrollView>
            {isScrolled && !pinned ? (
                <View style={[styles.backdrop, styles.opaque, { height: barHeight }]} />
            ) : (
                <StatusBarBackdrop />
            )}
            <Row spread style={[styles.floatingBar, { top: top + space.m }]}>
                <BackButton />
                <Row>{actions}</Row>
            </Row>
        </ScreenFrame>
    );
}
