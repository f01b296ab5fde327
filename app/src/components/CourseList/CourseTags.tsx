import type { CourseSummary } from '@yamashiori/core/course/model';
import { useWording } from '../../providers/WordingProvider';
import { Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';

const GRADE_TONES = { A: 'easy', B: 'easy', C: 'medium', D: 'hard', E: 'hard' } as const;
const LONGEST_DAY_MIN = 10 * 60;

export function CourseTags({ course }: { course: CourseSummary }) {
    const { t } = useWording();
    const { source, difficulty: grade } = course;
    return (
        <Row wrap gap="xs">
            {course.expert && <Tag tone="danger" icon="alert" title={t('climb.expert')} />}
            <Tag
                tone={source === 'standard' ? 'good' : 'neutral'}
                title={t(`climb.source.${source}`)}
            />
            {grade ? (
                <Tag tone={GRADE_TONES[grade]} title={t('climb.grade', { grade })} />
            ) : (
                <Tag title={t('climb.ungraded')} />
            )}
            {course.courseTimeMin > LONGEST_DAY_MIN && (
                <Tag icon="weather-night" title={t('climb.overnight')} />
            )}
        </Row>
    );
}
