import type { Size } from '@yamashiori/core/tiles/mercator';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useCardMapQuery } from '../../../store/media.queries';
import { pictureColors as colors } from '../../../theme/pictureColors';
import { LINE, pathOf } from './drawings';
import { Lettering } from './lettering';
import { useHoldCapture } from './loading';
import { Picture } from './Picture';
import { styles } from './style';

/** Map pixels to a point of the card. */
const DENSITY = 2;

/** Where a tile starts and how far it runs, in whole points, with one over to hide the seam. */
function spanOf(startPixel: number, pixels: number) {
    const start = Math.round(startPixel / DENSITY);
    return [start, Math.round((startPixel + pixels) / DENSITY) - start + 1];
}

/** A still map under the route, because a live one may be captured blank. */
export function RouteMap({ recordId, ...size }: Size & { recordId: string }) {
    const pixels = { width: size.width * DENSITY, height: size.height * DENSITY };
    const { currentData: map, isError } = useCardMapQuery({ recordId, ...pixels });
    useHoldCapture(map === undefined && !isError);
    if (!map) return <View style={[styles.map, size]} />;
    const route = pathOf(map.lines);
    const start = map.lines[0]?.[0];
    return (
        <View style={[styles.map, size]}>
            {map.tiles.map(({ uri, x, y, size: tilePixels }) => {
                const [left, width] = spanOf(x, tilePixels);
                const [top, height] = spanOf(y, tilePixels);
                const place = { left, top, width, height };
                return <Picture key={`${x} ${y}`} uri={uri} style={[styles.placed, place]} />;
            })}
            <View style={styles.over}>
                <Svg {...size} viewBox={`0 0 ${pixels.width} ${pixels.height}`}>
                    <Rect {...pixels} fill={colors.mapWash} />
                    <Path
                        d={pathOf(map.trails)}
                        {...LINE}
                        stroke={colors.trail}
                        strokeWidth={1.2}
                    />
                    <Path d={route} {...LINE} stroke={colors.light} strokeWidth={10} />
                    <Path d={route} {...LINE} stroke={colors.route} strokeWidth={5.5} />
                    {start && (
                        <Circle
                            cx={start[0]}
                            cy={start[1]}
                            r={7}
                            fill={colors.light}
                            stroke={colors.route}
                            strokeWidth={4}
                        />
                    )}
                    <Path
                        d={map.summits.map(([x, y]) => `M${x} ${y - 14}l13 22h-26z`).join('')}
                        {...LINE}
                        fill={colors.deep}
                        stroke={colors.light}
                        strokeWidth={3}
                    />
                </Svg>
            </View>
            <View style={styles.credit}>
                <Lettering size={7} color={colors.deep} weight="regular" lines={3}>
                    {map.credit}
                </Lettering>
            </View>
        </View>
    );
}
