import type { Size } from '@yamashiori/core/tiles/mercator';
import { View } from 'react-native';
import type { CardContent } from '../../../services/media/cards.service';
import { pictureColors as colors } from '../../../theme/pictureColors';
import { Bookmark, Outline, Ridge, Scenery, Shade } from './drawings';
import { Footline, Headline } from './lettering';
import { Picture } from './Picture';
import { RouteMap } from './RouteMap';
import { CARD, MARGIN, styles } from './style';

const INNER_WIDTH = CARD.width - 2 * MARGIN;

/** One photo from edge to edge, under the title and the route's shape. */
function Poster({ record, photos, outline }: CardContent) {
    return (
        <View style={styles.card}>
            <View style={styles.over}>
                {photos[0] ? <Picture uri={photos[0].uri} style={CARD} /> : <Scenery {...CARD} />}
            </View>
            <Shade />
            <View style={styles.sheet}>
                <Headline record={record} ink="onDark" width={INNER_WIDTH} size={46} />
                <View>
                    {outline.length > 0 && <Outline lines={outline} side={104} />}
                    <Footline record={record} ink="onDark" />
                </View>
            </View>
        </View>
    );
}

const MAP = { width: CARD.width, height: 300 };
const SNAPSHOT = { width: 84, height: 64 };

/** The route on its map, over a band with the profile and a snapshot. */
function MapCard({ record, photos, profile, hasMap }: CardContent) {
    const titleWidth = INNER_WIDTH - (photos[0] ? SNAPSHOT.width + 16 : 0);
    return (
        <View style={styles.card}>
            {hasMap ? <RouteMap recordId={record.id} {...MAP} /> : <Scenery {...MAP} />}
            <Ridge profile={profile} height={76} color={colors.deepRaised} />
            <View style={[styles.sheet, styles.band]}>
                <Headline record={record} ink="onDark" width={titleWidth} size={30} />
                <Footline record={record} ink="onDark" />
            </View>
            {photos[0] && (
                <View style={[styles.snapshot, { top: MAP.height + 14 }]}>
                    <Picture uri={photos[0].uri} style={SNAPSHOT} />
                </View>
            )}
        </View>
    );
}

const COLLAGE = { height: 280, lead: 168, gap: 4, mostPhotos: 3, mapShare: 1.6 };

/** The first cell is wide, and the rest divide the row under it by their shares. */
function cellSizes([, ...shares]: number[]): Size[] {
    const { height, lead, gap } = COLLAGE;
    const room = INNER_WIDTH - gap * (shares.length - 1);
    const whole = shares.reduce((sum, share) => sum + share, 0);
    return [
        { width: INNER_WIDTH, height: shares.length > 0 ? lead : height },
        ...shares.map((share) => ({
            width: Math.floor((room * share) / whole),
            height: height - lead - gap,
        })),
    ];
}

/** A page of an album: photos and the map, under a bookmark. */
function Album({ record, photos, profile, hasMap }: CardContent) {
    const shown = photos.slice(0, COLLAGE.mostPhotos);
    const cells = cellSizes([...shown.map(() => 1), ...(hasMap ? [COLLAGE.mapShare] : [])]);
    return (
        <View style={[styles.card, styles.paper]}>
            <Ridge profile={profile} height={62} color={colors.paperShade} />
            <View style={[styles.sheet, styles.band]}>
                <Headline record={record} ink="onPaper" width={INNER_WIDTH - 48} size={32} />
                <View style={[styles.collage, { rowGap: COLLAGE.gap }]}>
                    {shown.map(({ id, uri }, index) => (
                        <Picture key={id} uri={uri} style={cells[index]} />
                    ))}
                    {hasMap && <RouteMap recordId={record.id} {...cells[shown.length]} />}
                    {shown.length === 0 && !hasMap && <Scenery {...cells[0]} />}
                </View>
                <Footline record={record} ink="onPaper" />
            </View>
            <Bookmark />
        </View>
    );
}

export const LAYOUTS = { poster: Poster, map: MapCard, album: Album };
export type LayoutName = keyof typeof LAYOUTS;
