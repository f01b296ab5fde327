import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { DIFFERS_BY_ROW, type MountainQuestion } from '../../services/logbook/importReview';
import { ListRow } from '../ListRow/ListRow';
import { MountainRow } from '../ListRow/MountainRow';
import { Text } from '../Text/Text';
import { NameQuestion } from './NameQuestion';

interface TakenMountainProps {
    question: MountainQuestion;
    onAnswer(answer: string): void;
}

/** Which bearer of a shared name a hike will get. A tap offers the others. */
export function TakenMountain({ question, onAnswer }: TakenMountainProps) {
    const { t } = useWording();
    const [isOpen, setIsOpen] = useState(false);
    function answer(given: string) {
        setIsOpen(given === DIFFERS_BY_ROW);
        onAnswer(given);
    }
    if (isOpen) return <NameQuestion question={question} onAnswer={answer} />;

    const mountain = question.candidates.find(({ id }) => id === question.answer);
    const row = {
        onPress: () => setIsOpen(true),
        trailing: (
            <Text type="small" color="figure">
                {t('logbook.import.change')}
            </Text>
        ),
    };
    return mountain ? (
        <MountainRow carded={false} mountain={mountain} {...row} />
    ) : (
        <ListRow title={question.name} detail={t('logbook.import.asWritten')} {...row} />
    );
}
