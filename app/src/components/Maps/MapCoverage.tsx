import { requestForCourse, type MappedCourse } from '@yamashiori/core/tiles/area';
import { coverageOf, shareOnMaps } from '@yamashiori/core/tiles/coverage';
import { memo, useMemo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useMapOverviewQuery } from '../../store/maps.queries';
import { Button } from '../Button/Button';
import { Pending } from '../Feedback/Pending';
import { Notice } from '../Notice/Notice';
import { areaWords } from './areaWords';
import { useDownload } from './useDownload';

interface MapCoverageProps {
    course: MappedCourse;
    /** Lets a screen put the lack of a map at its top, and good news further down. */
    only?: 'lacking' | 'fine';
}

/** Says whether this course, as it is now, has an offline map, and offers what it lacks. */
export const MapCoverage = memo(function MapCoverage({ course, only }: MapCoverageProps) {
    const wording = useWording();
    const { t } = wording;
    const words = areaWords(wording);
    const overview = useMapOverviewQuery();
    const request = useMemo(() => requestForCourse(course), [course]);
    const download = useDownload(request);
    const shelf = overview.data;
    if (!shelf) return overview.error ? <Pending query={overview} /> : null;

    const coverage = coverageOf(request, shelf);
    const { state } = coverage;
    const isFine =
        state === 'ready' || state === 'downloading' || (state === 'queued' && shelf.online);
    if (only === (isFine ? 'lacking' : 'fine')) return null;

    const button = (title: string) => (
        <Button kind="outline" title={title} busy={download.busy} onPress={download.run} />
    );
    const lack = () => t(`maps.coverage.${shareOnMaps(course.line, shelf.areas)}`);

    switch (coverage.state) {
        case 'ready':
            return (
                <Notice
                    icon="map-check-outline"
                    title={t('maps.coverage.ready')}
                    message={`${words.name(coverage.area)} · ${words.size(coverage.area.sizeBytes)}`}
                />
            );
        case 'downloading':
            return (
                <Notice
                    icon="download"
                    title={t('maps.coverage.downloading', {
                        percent: Math.round(coverage.area.progress * 100),
                    })}
                    message={t('maps.keepOpen')}
                />
            );
        case 'queued':
            return (
                <Notice
                    tone={shelf.online ? 'info' : 'warning'}
                    icon="clock-outline"
                    title={t('maps.coverage.queued')}
                    message={words.waiting(shelf.online)}
                />
            );
        case 'failed':
            return (
                <Notice
                    tone="danger"
                    title={t('maps.coverage.failed')}
                    message={t(`maps.failures.${coverage.area.failure ?? 'lost'}`)}
                >
                    {button(t('common.retry'))}
                </Notice>
            );
        case 'missing':
            return (
                <Notice
                    tone="warning"
                    title={lack()}
                    message={t('maps.coverage.missing', {
                        size: words.size(coverage.estimateBytes),
                    })}
                >
                    {button(t('maps.coverage.download'))}
                </Notice>
            );
        case 'limit':
            return (
                <Notice
                    tone="warning"
                    title={lack()}
                    message={t('maps.coverage.limit', { limit: shelf.limit })}
                >
                    {button(t('maps.coverage.makeRoom'))}
                </Notice>
            );
        case 'tooLarge':
            return <Notice tone="warning" title={lack()} message={t('maps.errors.tooLarge')} />;
    }
});
