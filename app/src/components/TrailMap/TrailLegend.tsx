import { Image, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWording } from '../../providers/WordingProvider';
import { mapColors } from '../../theme/mapColors';
import { useStyles } from '../../theme/useStyles';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { MAP_BASE } from './mapBase';
import { STROKES, type Stroke } from './overlays/strokes';
import { stylesheet } from './style';

const MARKERS = ['summit', 'hut', 'camp', 'water', 'trailhead', 'parking', 'bus'] as const;

function Swatch({ stroke }: { stroke: Stroke }) {
    const styles = useStyles(stylesheet);
    const { width, dashes } = STROKES[stroke];
    return (
        <View aria-hidden style={styles.swatch}>
            <Svg width={32} height={18}>
                <Path
                    d="M4 9H28"
                    stroke={mapColors[stroke]}
                    strokeWidth={width}
                    strokeDasharray={dashes?.map((dash) => dash * width)}
                />
            </Svg>
        </View>
    );
}

/** What the map's lines mean and, unless `linesOnly`, its markers. Put it on a card or a sheet. */
export function TrailLegend({ linesOnly }: { linesOnly?: boolean }) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    return (
        <Row wrap role="list" aria-label={t('maps.legend.title')} style={styles.legend}>
            {(Object.keys(STROKES) as Stroke[]).map((stroke) => (
                <Row key={stroke} gap="xs" role="listitem">
                    <Swatch stroke={stroke} />
                    <Text type="label">{t(`maps.legend.${stroke}`)}</Text>
                </Row>
            ))}
            {!linesOnly &&
                MARKERS.map((kind) => (
                    <Row key={kind} gap="xs" role="listitem">
                        <Image
                            aria-hidden
                            source={MAP_BASE.icons[kind]}
                            style={styles.legendIcon}
                        />
                        <Text type="label">{t(`common.places.${kind}`)}</Text>
                    </Row>
                ))}
        </Row>
    );
}
