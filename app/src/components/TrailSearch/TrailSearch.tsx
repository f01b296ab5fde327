import { boundsAround, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import type { FoundPlace, MapFind } from '../../services/trails/places.service';
import { useAction } from '../Feedback/useAction';
import { SearchField } from '../Field/SearchField';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { TrailLegend } from '../TrailMap/TrailLegend';
import { FindDetails } from './FindDetails';
import { MapScreen } from './MapScreen';
import { PlaceResults } from './PlaceResults';
import { useOpeningView } from './useOpeningView';

const FOUND_RADIUS_M = 1000;
const PANEL_SHARE = 0.4;

export function TrailSearch({ route }: ScreenProps<'TrailSearch'>) {
    const { t } = useWording();
    const { places } = useServices();
    const opening = useOpeningView(route.params?.mountainId);
    const [text, setText] = useState('');
    const [find, setFind] = useState<MapFind | null>(null);
    const [moved, setMoved] = useState<LngLatBounds | null>(null);
    const bounds = moved ?? opening?.bounds;
    const cursor = useMemo(
        () => find && ('place' in find ? lngLatOf(find.place.landmark) : find.position),
        [find]
    );
    const tap = useAction(async (at: LngLat, reachM: number) =>
        setFind(await places.under(at, reachM))
    );

    function show(place: FoundPlace) {
        Keyboard.dismiss();
        setText('');
        setFind({ place });
        setMoved(boundsAround(lngLatOf(place.landmark), FOUND_RADIUS_M));
    }

    return (
        <MapScreen
            map={bounds ? { bounds, cursor, onPress: tap.run } : null}
            bar={
                <Column fill>
                    <SearchField
                        label={t('trails.search.label')}
                        placeholder={t('trails.search.placeholder')}
                        value={text}
                        onChange={setText}
                    />
                </Column>
            }
            cover={text.trim() !== '' && <PlaceResults carded text={text} onPick={show} />}
            panelSize={{ maxHeight: useSafeAreaFrame().height * PANEL_SHARE }}
        >
            {find ? (
                <FindDetails find={find} onClose={() => setFind(null)} />
            ) : (
                <>
                    <Column>
                        <Text type="heading" role="heading">
                            {t('trails.search.title')}
                        </Text>
                        <Text type="small" color="muted">
                            {t('trails.search.hint')}
                        </Text>
                    </Column>
                    <TrailLegend />
                </>
            )}
        </MapScreen>
    );
}
