import { useNavigation } from '@react-navigation/native';
import type { Mountain } from '@yamashiori/core/catalog/model';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { MountainMatches } from '../../services/browse.service';
import { useStyles } from '../../theme/useStyles';
import { EmptyState } from '../Feedback/EmptyState';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { MountainRow } from '../ListRow/MountainRow';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

export type ResultRow = Mountain | 'noMatch' | 'withCourses' | 'createCourse' | 'blankCourse';

/** The rows of a search: mountains with courses, then those to draw a course for. */
export function buildResultRows({
    query,
    withCourses,
    withoutCourses,
}: MountainMatches): ResultRow[] {
    if (query === '') return [];
    const rows: ResultRow[] = [];
    if (withCourses.length + withoutCourses.length === 0) rows.push('noMatch');
    if (withCourses.length > 0) rows.push('withCourses', ...withCourses);
    return [...rows, 'createCourse', ...withoutCourses, 'blankCourse'];
}

export const SearchResult = memo(function SearchResult({ result }: { result: ResultRow }) {
    const { navigate } = useNavigation();
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    if (result === 'noMatch') {
        return (
            <EmptyState
                icon="magnify"
                title={t('climb.noMatch')}
                advice={t('climb.noMatchAdvice')}
            />
        );
    }
    if (result === 'blankCourse') {
        return (
            <ListRow
                carded
                icon="map-marker-path"
                title={t('climb.blankCourse')}
                detail={t('climb.blankCourseDetail')}
                onPress={() => navigate('CourseBuilder')}
            />
        );
    }
    if (typeof result === 'string') {
        return (
            <Text type="section" style={styles.section}>
                {t(`climb.${result}`)}
            </Text>
        );
    }
    const count = result.courseCount;
    return (
        <MountainRow
            mountain={result}
            onPress={() =>
                navigate(count > 0 ? 'CourseList' : 'CourseBuilder', { mountainId: result.id })
            }
            trailing={
                count > 0 ? (
                    <Tag tone="good" title={t('climb.courseCount', { count })} />
                ) : (
                    <Icon name="map-marker-path" />
                )
            }
        />
    );
});
