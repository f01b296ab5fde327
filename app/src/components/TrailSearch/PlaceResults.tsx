import type { CheckpointKind } from '@yamashiori/core/course/model';
import { distanceM, lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import { useDeferredValue } from 'react';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import type { FoundPlace } from '../../services/trails/places.service';
import { usePlaceSearchQuery } from '../../store/trails.queries';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { PLACE_ICONS } from '../Icon/placeIcons';
import { ListRow } from '../ListRow/ListRow';
import { describeMountain } from '../ListRow/MountainRow';
import { Text } from '../Text/Text';

const WALKABLE_M = 30_000;

/** A place is located by its distance if that can be walked, and otherwise by its mountain. */
export function describePlace(place: FoundPlace, wording: Wording, awayM = Infinity) {
    const { landmark, eleM, mountain } = place;
    const { t, names, format } = wording;
    const joined = (...facts: unknown[]) => facts.filter(Boolean).join(' · ');
    const isNear = awayM > 0 && awayM < WALKABLE_M;
    const away = isNear && t('trails.search.away', { distance: format.distance(awayM) });
    if (landmark.mountainId && mountain) {
        const detail = joined(describeMountain(mountain, wording), away);
        return { title: names.mountain(mountain), detail };
    }
    const detail = joined(
        landmark.name !== null && t(`common.places.${landmark.kind}`),
        eleM !== null && format.height(eleM),
        away || (mountain && t('trails.search.near', { mountain: names.mountain(mountain) }))
    );
    return { title: names.place(landmark), detail };
}

interface PlaceResultsProps {
    text: string;
    /** Places near this come first, with their distance. */
    near?: LngLat;
    /** What to list round `near` until something is typed. */
    suggest?: readonly CheckpointKind[];
    carded?: boolean;
    onPick(place: FoundPlace): void;
}

export function PlaceResults({ text, near, suggest, carded, onPick }: PlaceResultsProps) {
    const wording = useWording();
    const { t } = wording;
    const typed = useDeferredValue(text.trim());
    const query = usePlaceSearchQuery({ text: typed, near, suggest });
    if (!query.data || query.error) return <Pending query={query} />;
    if (query.data.length === 0) {
        return typed === '' ? (
            <Text color="muted">{t('trails.search.prompt')}</Text>
        ) : (
            <EmptyState
                icon="map-search-outline"
                title={t('trails.search.none')}
                advice={t('trails.search.noneAdvice')}
            />
        );
    }
    return query.data.map((place) => {
        const awayM = near ? distanceM(near, lngLatOf(place.landmark)) : Infinity;
        const { title, detail } = describePlace(place, wording, awayM);
        return (
            <ListRow
                key={place.key}
                carded={carded}
                icon={PLACE_ICONS[place.landmark.kind]}
                title={title}
                detail={detail}
                onPress={() => onPick(place)}
            />
        );
    });
}
