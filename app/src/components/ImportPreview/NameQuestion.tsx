import { useState, type ReactNode } from 'react';
import { useWording } from '../../providers/WordingProvider';
import {
    DIFFERS_BY_ROW,
    NONE_OF_THESE,
    type MountainQuestion,
} from '../../services/logbook/importReview';
import { Chip } from '../Chip/Chip';
import { Column, Row } from '../Layout/Layout';
import { MountainRow } from '../ListRow/MountainRow';
import { Text } from '../Text/Text';

const CANDIDATES_AT_FIRST = 3;
const NAMED_ROWS = 5;

interface NameQuestionProps {
    question: MountainQuestion;
    tag?: ReactNode;
    onAnswer(answer: string): void;
}

export function NameQuestion({ question, tag, onAnswer }: NameQuestionProps) {
    const { t, format } = useWording();
    const [shown, setShown] = useState(CANDIDATES_AT_FIRST);
    const { name, candidates, hikes } = question;
    const rows =
        hikes
            .slice(0, NAMED_ROWS)
            .map(({ row }) => row)
            .join(', ') + (hikes.length > NAMED_ROWS ? '…' : '');
    const { date } = hikes[0].facts;
    const where = [
        t('logbook.import.rows', { count: hikes.length, rows }),
        hikes.length === 1 && date && format.date(date),
    ];
    return (
        <>
            <Column>
                <Row wrap spread>
                    <Text type="heading" color="heading" role="heading">
                        {t('logbook.import.which', { name })}
                    </Text>
                    {tag}
                </Row>
                <Text type="small" color="muted">
                    {where.filter(Boolean).join(' · ')}
                </Text>
            </Column>
            {candidates.slice(0, shown).map((mountain) => (
                <MountainRow
                    key={mountain.id}
                    carded={false}
                    mountain={mountain}
                    onPress={() => onAnswer(mountain.id)}
                />
            ))}
            <Row wrap>
                {shown < candidates.length && (
                    <Chip
                        title={t('logbook.import.showAll', { total: candidates.length })}
                        onPress={() => setShown(candidates.length)}
                    />
                )}
                {hikes.length > 1 && (
                    <Chip
                        title={t('logbook.import.byRow')}
                        onPress={() => onAnswer(DIFFERS_BY_ROW)}
                    />
                )}
                <Chip title={t('logbook.import.none')} onPress={() => onAnswer(NONE_OF_THESE)} />
            </Row>
        </>
    );
}
