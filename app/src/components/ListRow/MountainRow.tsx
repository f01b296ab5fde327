import type { Mountain } from '@yamashiori/core/catalog/model';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import { ListRow, type ListRowProps } from './ListRow';

/** What tells a mountain from its namesakes: its other spelling, its prefectures and its height. */
export function describeMountain(mountain: Mountain, { names, format }: Wording): string {
    const otherSpelling =
        names.mountain(mountain) === mountain.name ? mountain.reading : mountain.name;
    return [
        otherSpelling,
        names.prefectures(mountain.prefectures),
        format.height(mountain.elevationM),
    ]
        .filter(Boolean)
        .join(' · ');
}

export function MountainRow({
    mountain,
    ...row
}: { mountain: Mountain } & Omit<ListRowProps, 'title' | 'detail'>) {
    const wording = useWording();
    return (
        <ListRow
            carded
            title={wording.names.mountain(mountain)}
            detail={describeMountain(mountain, wording)}
            {...row}
        />
    );
}
