import type { CheckpointKind, CourseSummary } from '@yamashiori/core/course/model';
import type { HikeRecord } from '@yamashiori/core/record/model';
import type { Language } from './bilingual';
import { PREFECTURES_IN_ENGLISH } from './prefectures';
import { lookUpRomaji } from './romaji/lookup';
import { ROMAJI_TABLE } from './romaji/table.generated';
import type { Translate } from './translate';

type CourseNames = Pick<CourseSummary, 'shape' | 'startName' | 'endName' | 'via'>;

interface PlaceName {
    name: string | null;
    mountainId?: string | null;
}

/** What to call things. Places keep their Japanese names, which is how signposts show them. */
export function nameFormats(t: Translate, language: Language) {
    const separator = t('common.listSeparator');
    const list = (items: string[]) => items.join(separator);
    const mountain = ({ name, romaji }: { name: string | null; romaji: string | null }) =>
        (language === 'en' && romaji) || name || t('common.places.summit');
    const prefecture = (name: string) =>
        (language === 'en' && PREFECTURES_IN_ENGLISH[name]) || name;

    function course({ shape, startName, endName, via }: CourseNames) {
        const unnamed = t('common.places.trailhead');
        const ends = t(`common.course.${shape}`, {
            start: startName ?? unnamed,
            end: endName ?? unnamed,
        });
        return via ? t('common.course.via', { course: ends, via }) : ends;
    }

    /** Returns null in Japanese, and for a name whose reading is unknown. */
    function getRomaji({ name, mountainId }: PlaceName): string | null {
        // Metro's inline requires load ROMAJI_TABLE at its first use, so never in Japanese.
        if (language !== 'en' || name === null) return null;
        return (mountainId && ROMAJI_TABLE[mountainId]) || lookUpRomaji(ROMAJI_TABLE, name);
    }

    /** Returns "Kamikochi via Yarisawa", omitting each part that has no romaji. */
    function getCourseRomaji({ shape, startName, endName, via }: CourseNames): string | null {
        const start = getRomaji({ name: startName });
        const end = shape === 'traverse' ? getRomaji({ name: endName }) : null;
        const vias = via?.split('・').flatMap((name) => getRomaji({ name }) ?? []) ?? [];
        const parts = [start, end && `to ${end}`, vias.length > 0 && `via ${list(vias)}`];
        return parts.filter(Boolean).join(' ') || null;
    }

    return {
        getRomaji,
        getCourseRomaji,
        list,
        mountain,
        prefecture,
        prefectures: (names: string[]) => list(names.map(prefecture)),
        place: ({ name, kind }: { name: string | null; kind: CheckpointKind }) =>
            name ?? t(`common.places.${kind}`),
        /** A course by its ends: "Round trip from 上高地". */
        course,
        /** A course by its mountain or its file's name, or failing that by its ends. */
        courseTitle: (summary: CourseSummary) =>
            summary.title
                ? mountain({ name: summary.title, romaji: summary.titleRomaji })
                : course(summary),
        record: ({ name, mountains }: Pick<HikeRecord, 'name' | 'mountains'>) =>
            name || list([...new Set(mountains.map(mountain))]) || t('common.untitledHike'),
    };
}
