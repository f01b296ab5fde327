import { metresPerPoint } from '@yamashiori/core/tiles/mercator';
import { roundLength } from '@yamashiori/core/tiles/scale';
import { memo } from 'react';
import { Linking, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapViewport } from '../../interfaces/maps/mapView';
import { creditKeyAt } from '../../interfaces/maps/tiles';
import { FixedTextSize, useWording } from '../../providers/WordingProvider';
import { mapColors } from '../../theme/mapColors';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import type { TrailMapProps } from './props';
import { stylesheet } from './style';

const GSI_CREDIT_URL = 'https://maps.gsi.go.jp/development/ichiran.html';
const LONGEST_SCALE = 96;

const Scale = memo(function Scale({ center, zoom }: MapViewport) {
    const styles = useStyles(stylesheet);
    const { t, format } = useWording();
    const pointM = metresPerPoint(center[1], zoom);
    const { count, symbol, metres } = roundLength(
        LONGEST_SCALE * pointM,
        format.distanceUnit,
        format.heightUnit
    );
    const length = `${format.number(count)} ${symbol}`;
    return (
        <View
            accessible
            role="img"
            aria-label={t('maps.map.scale', { length })}
            style={styles.plate}
        >
            <Text type="tag" style={styles.ink}>
                {length}
            </Text>
            <View style={[styles.scaleBar, { width: Math.round(metres / pointM) }]} />
        </View>
    );
});

function NorthArrow({ bearing }: MapViewport) {
    const { t } = useWording();
    return (
        <View
            accessible
            role="img"
            aria-label={t('maps.map.north')}
            style={{ transform: [{ rotate: `${-bearing}deg` }] }}
        >
            <Svg width={36} height={36}>
                <Circle cx={18} cy={18} r={18} fill={mapColors.plate} />
                <Path d="M18 4 24 18H12Z" fill={mapColors.path} />
                <Path d="M18 32 24 18H12Z" fill={mapColors.paved} />
            </Svg>
        </View>
    );
}

const Credit = memo(function Credit({ zoom }: MapViewport) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    return (
        <Touchable
            role="link"
            style={styles.credit}
            onPress={() => void Linking.openURL(GSI_CREDIT_URL)}
        >
            <View style={styles.plate}>
                <Text type="label" style={styles.link}>
                    {t(creditKeyAt(zoom))}
                </Text>
            </View>
        </Touchable>
    );
});

interface MapFurnitureProps extends Pick<TrailMapProps, 'inset' | 'buttons' | 'zoomButtons'> {
    viewport: MapViewport;
    onZoom(steps: number): void;
}

/**
 * What stands along the map's lower edge: buttons, the scale and the credit. Unless told
 * otherwise, it stays clear of a detail screen's first card.
 */
export function MapFurniture({ viewport, inset, buttons, zoomButtons, onZoom }: MapFurnitureProps) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const gloved = zoomButtons === 'gloved';
    return (
        <View style={[styles.furniture, { bottom: (inset?.bottom ?? space.l) + space.xs }]}>
            <View style={styles.left}>
                {Math.round(viewport.bearing) % 360 !== 0 && <NorthArrow {...viewport} />}
                {zoomButtons && (
                    <>
                        <IconButton
                            icon="plus"
                            label={t('maps.map.zoomIn')}
                            gloved={gloved}
                            onPress={() => onZoom(1)}
                        />
                        <IconButton
                            icon="minus"
                            label={t('maps.map.zoomOut')}
                            gloved={gloved}
                            onPress={() => onZoom(-1)}
                        />
                    </>
                )}
                <FixedTextSize>
                    <Scale {...viewport} />
                </FixedTextSize>
            </View>
            <View style={styles.right}>
                <View style={styles.buttons}>{buttons}</View>
                <FixedTextSize>
                    <Credit {...viewport} />
                </FixedTextSize>
            </View>
        </View>
    );
}
