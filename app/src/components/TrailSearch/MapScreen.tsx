import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Column, Row } from '../Layout/Layout';
import { BackButton } from '../Screen/BackButton';
import { StatusBarBackdrop } from '../Screen/StatusBarBackdrop';
import type { TrailMapProps } from '../TrailMap/props';
import { TrailMap } from '../TrailMap/TrailMap';
import { stylesheet } from './style';

interface MapScreenProps {
    /** Null while it is not yet known where the map opens. */
    map: TrailMapProps | null;
    /** Beside Back. */
    bar: ReactNode;
    panelSize: Pick<ViewStyle, 'height' | 'maxHeight'>;
    footer?: ReactNode;
    /** Hides all but the top bar, as search results do. The map keeps its place underneath. */
    cover?: ReactNode;
}

/** A map of the trails that takes all the room left by the panel below it. */
export function MapScreen({
    map,
    bar,
    panelSize,
    footer,
    cover,
    children,
}: PropsWithChildren<MapScreenProps>) {
    const styles = useStyles(stylesheet);
    const { top, bottom } = useSafeAreaInsets();
    const barEnd = top + size.square + 2 * space.m;
    return (
        <Column fill>
            <Column fill aria-hidden={!!cover}>
                <Column fill>
                    {map && (
                        <TrailMap
                            emphasiseTrails
                            zoomButtons
                            inset={{ top: barEnd, bottom: radius.card }}
                            {...map}
                        />
                    )}
                </Column>
                <View style={[styles.panel, { paddingBottom: bottom }]}>
                    <ScrollView
                        tabIndex={0}
                        style={panelSize}
                        contentContainerStyle={styles.panelContent}
                    >
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </Column>
            {cover && (
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.cover, { paddingTop: barEnd }]}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.coverContent,
                            { paddingBottom: bottom + space.l },
                        ]}
                    >
                        {cover}
                    </ScrollView>
                </KeyboardAvoidingView>
            )}
            <StatusBarBackdrop />
            <Row spread style={[styles.topBar, { top: top + space.m }]}>
                <BackButton />
                {bar}
            </Row>
        </Column>
    );
}
