import { useNavigation } from '@react-navigation/native';
import type { TrailSegment } from '@yamashiori/core/catalog/model';
import { bareLandmark, isClimbable } from '@yamashiori/core/course/landmark';
import { walkingMinutes } from '@yamashiori/core/course/walkingTime';
import { cumulativeM } from '@yamashiori/core/geo/line';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import type { MapFind } from '../../services/trails/places.service';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { MountainNotices } from '../CourseList/MountainNotices';
import { Icon } from '../Icon/Icon';
import { PLACE_ICONS } from '../Icon/placeIcons';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { describePlace } from './PlaceResults';

function describeTrail({ line, kind, hazardName }: TrailSegment, { t, format }: Wording) {
    const minutes = [false, true].map((back) => Math.max(1, walkingMinutes(line, kind, back)));
    return {
        title: hazardName ?? t(`maps.legend.${kind}`),
        detail: t('trails.search.betweenJunctions', {
            distance: format.height(cumulativeM(line)[line.length - 1]),
            up: format.duration(Math.max(...minutes)),
            down: format.duration(Math.min(...minutes)),
        }),
    };
}

function TrailTags({ trail }: { trail: TrailSegment }) {
    const { t } = useWording();
    if (!trail.closed && !trail.expert && !trail.oneWay) return null;
    return (
        <Row wrap gap="xs">
            {trail.closed && <Tag tone="danger" icon="cancel" title={t('maps.legend.closed')} />}
            {trail.expert && <Tag tone="danger" icon="alert" title={t('maps.legend.expert')} />}
            {trail.oneWay && <Tag icon="arrow-right" title={t('trails.search.oneWay')} />}
        </Row>
    );
}

/** A place or a trail that was tapped or searched for, and what can be done with it. */
export function FindDetails({ find, onClose }: { find: MapFind; onClose(): void }) {
    const wording = useWording();
    const { t } = wording;
    const { navigate } = useNavigation();
    const isPlace = 'place' in find;
    const { title, detail } = isPlace
        ? describePlace(find.place, wording)
        : describeTrail(find.trail, wording);
    const landmark = isPlace ? find.place.landmark : bareLandmark(find.position);
    const summit = isPlace && landmark.mountainId ? find.place.mountain : null;
    const isOpen = isPlace ? !summit || isClimbable(summit) : !find.trail.closed;
    const hasCourses = !!summit && summit.courseCount > 0;
    return (
        <>
            <Column>
                <Row>
                    <Icon name={isPlace ? PLACE_ICONS[landmark.kind] : 'map-marker-path'} />
                    <Column fill>
                        <Text type="heading" role="heading">
                            {title}
                        </Text>
                    </Column>
                    <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                <Text type="small" color="muted">
                    {detail}
                </Text>
            </Column>
            {!isPlace && <TrailTags trail={find.trail} />}
            {hasCourses && (
                <Button
                    title={t('trails.search.courses')}
                    onPress={() => navigate('CourseList', { mountainId: summit.id })}
                />
            )}
            {isOpen && (
                <Row wrap>
                    <Button
                        grow
                        kind={hasCourses ? 'outline' : 'main'}
                        title={t('trails.search.startHere')}
                        onPress={() => navigate('CourseBuilder', { start: landmark })}
                    />
                    <Button
                        grow
                        kind="outline"
                        title={t('trails.search.endHere')}
                        onPress={() => navigate('CourseBuilder', { end: landmark })}
                    />
                </Row>
            )}
            {summit && <MountainNotices mountain={summit} />}
        </>
    );
}
