import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Row } from '../Layout/Layout';
import { BackButton } from './BackButton';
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

export function DetailScreen({
    picture,
    actions,
    footer,
    pinned,
    children,
}: PropsWithChildren<DetailScreenProps>) {
    const styles = useStyles(stylesheet);
    const { top } = useSafeAreaInsets();
    const framed = (
        <View style={{ height: useSafeAreaFrame().height * PICTURE_SHARE }}>{picture}</View>
    );
    return (
        <ScreenFrame footer={footer}>
            {pinned && framed}
            <ScrollView keyboardShouldPersistTaps="handled" style={pinned && styles.overPicture}>
                {!pinned && framed}
                <View style={[styles.content, !pinned && styles.overPicture]}>{children}</View>
            </ScrollView>
            <StatusBarBackdrop />
            <Row spread style={[styles.floatingBar, { top: top + space.m }]}>
                <BackButton />
                <Row>{actions}</Row>
            </Row>
        </ScreenFrame>
    );
}
