import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Mountain } from '@yamashiori/core/catalog/model';
import { estimateBytes } from '@yamashiori/core/tiles/area';
import { coverageOf, type MapShelf } from '@yamashiori/core/tiles/coverage';
import { useMemo, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import type { AreaOffer, Extent } from '../../services/maps/mountainAreas.service';
import { useMountainQuery } from '../../store/catalog.queries';
import { useMapOverviewQuery, useMountainAreasQuery } from '../../store/maps.queries';
import { Button } from '../Button/Button';
import { ChipChoice } from '../Chip/Chip';
import { Pending } from '../Feedback/Pending';
import { Column, Row } from '../Layout/Layout';
import { describeMountain } from '../ListRow/MountainRow';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { MapScreen } from '../TrailSearch/MapScreen';
import { AreaProgress } from './AreaProgress';
import { areaWords } from './areaWords';
import { useDownload } from './useDownload';

const PANEL_SIZE = { maxHeight: 320 };

interface OffersProps {
    mountain: Mountain;
    offers: AreaOffer[];
    shelf: MapShelf & { online: boolean };
}

function Offers({ mountain, offers, shelf }: OffersProps) {
    const wording = useWording();
    const { t, names } = wording;
    const words = areaWords(wording);
    const navigation = useNavigation();
    const [chosen, setChosen] = useState<Extent>('usualCourse');
    const { extent, request } = offers.find((offer) => offer.extent === chosen) ?? offers[0];
    const boxes = useMemo(() => [request.bbox], [request]);
    const download = useDownload(request, navigation.goBack);
    const coverage = coverageOf(request, shelf);
    const isHad = 'area' in coverage && coverage.state !== 'failed';
    const bytes =
        'request' in coverage ? coverage.estimateBytes : estimateBytes(request, shelf.areas);

    const offer = (
        <Column gap="s">
            <Row wrap spread aria-live="polite">
                <Text type="figure" color="figure">
                    {t('maps.estimate', { size: words.size(bytes) })}
                </Text>
                <Text type="small" color="muted">
                    {words.extent(request)}
                </Text>
            </Row>
            <Button
                icon="download"
                title={t(shelf.online ? 'maps.download' : 'maps.downloadLater')}
                busy={download.busy}
                onPress={download.run}
            />
        </Column>
    );

    return (
        <MapScreen
            map={{ bounds: request.bbox, boxes, emphasiseTrails: false, zoomButtons: false }}
            bar={null}
            panelSize={PANEL_SIZE}
            footer={isHad ? <Button title={t('common.done')} onPress={navigation.goBack} /> : offer}
        >
            <Column>
                <Text type="section">{names.mountain(mountain)}</Text>
                <Text type="small" color="muted">
                    {describeMountain(mountain, wording)}
                </Text>
            </Column>
            {offers.length > 1 && (
                <ChipChoice<Extent>
                    label={t('maps.extents.label')}
                    options={offers.map(({ extent: value }) => ({
                        value,
                        title: t(`maps.extents.${value}`),
                    }))}
                    value={extent}
                    onChange={setChosen}
                />
            )}
            {isHad && (
                <Notice
                    icon="check"
                    message={t(`maps.already.${coverage.state === 'ready' ? 'ready' : 'coming'}`)}
                >
                    {coverage.state === 'downloading' && <AreaProgress area={coverage.area} />}
                </Notice>
            )}
        </MapScreen>
    );
}

/** Shows what a mountain's map covers, and about how large it is, before it is downloaded. */
export function MapDownload({ route }: ScreenProps<'MapDownload'>) {
    const { t } = useWording();
    const mountain = useMountainQuery(route.params.mountainId);
    const offers = useMountainAreasQuery(mountain.data ?? skipToken);
    const overview = useMapOverviewQuery();
    if (mountain.data && offers.data && overview.data)
        return <Offers mountain={mountain.data} offers={offers.data} shelf={overview.data} />;
    return (
        <Screen title={t('maps.title')}>
            <Pending query={[mountain, offers, overview].find(({ error }) => error)} />
        </Screen>
    );
}
