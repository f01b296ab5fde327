import type { Mountain, PeakList } from '@yamashiori/core/catalog/model';
import type { CourseSummary } from '@yamashiori/core/course/model';
import { profileOf, type Profile } from '@yamashiori/core/course/profile';
import type { Catalog } from '../storage/catalog/catalog';

/** The lists offered for browsing. A mountain stands only on the first shelf that could hold it. */
export const SHELVES = [
    'hyakumeizan',
    'kanto',
    'kansai',
    'nihyakumeizan',
    'hana',
    'hokkaido',
    'tohoku',
    'shinshu',
    'chugoku',
    'shikoku',
    'kyushu',
];

const SEARCH_LIMIT = 100;
const SHELF_LENGTH = 12;
const PICTURE_COLUMNS = 30;

export interface Showpiece {
    mountain: Mountain;
    usualCourse: CourseSummary;
    profile: Profile | null;
}

export interface MountainMatches {
    query: string;
    withCourses: Mountain[];
    withoutCourses: Mountain[];
}

export function createBrowseService(catalog: Catalog) {
    async function showpiece(mountain: Mountain): Promise<Showpiece> {
        const [usualCourse] = await catalog.coursesOf(mountain.id);
        const course = await catalog.course(usualCourse.id);
        return {
            mountain,
            usualCourse,
            profile: course && profileOf([course.line], PICTURE_COLUMNS),
        };
    }

    return {
        showpiece,
        async search(query: string): Promise<MountainMatches> {
            const mountains = await catalog.searchMountains(query, SEARCH_LIMIT);
            return {
                query,
                withCourses: mountains.filter(({ courseCount }) => courseCount > 0),
                withoutCourses: mountains.filter(({ courseCount }) => courseCount === 0),
            };
        },
        /** The best-known mountains of a list that have courses. */
        async shelf(listId: string): Promise<{ list: PeakList; mountains: Mountain[] } | null> {
            const list = (await catalog.lists()).find(({ id }) => id === listId);
            if (!list) return null;
            const earlier = SHELVES.slice(0, SHELVES.indexOf(listId));
            const mountains = (await catalog.mountains(list.mountainIds))
                .filter(
                    ({ courseCount, listIds }) =>
                        courseCount > 0 && !listIds.some((id) => earlier.includes(id))
                )
                .sort((a, b) => b.fame - a.fame);
            return { list, mountains: mountains.slice(0, SHELF_LENGTH) };
        },
    };
}
