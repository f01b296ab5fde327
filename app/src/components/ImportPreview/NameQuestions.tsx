import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { MountainQuestion } from '../../services/logbook/importReview';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { NameQuestion } from './NameQuestion';

type Answers = Record<string, string | undefined>;

/** One shared name at a time, in one place, so that a long logbook is a run of single taps. */
export function NameQuestions({
    questions,
    onAnswer,
}: {
    questions: MountainQuestion[];
    onAnswer(answers: Answers): void;
}) {
    const { t } = useWording();
    const [history, setHistory] = useState<string[][]>([]);
    const open = questions.filter(({ answer }) => answer === undefined);

    function answer(answers: Answers) {
        setHistory([Object.keys(answers), ...history]);
        onAnswer(answers);
    }

    function undo() {
        setHistory(history.slice(1));
        onAnswer(Object.fromEntries(history[0].map((key) => [key, undefined])));
    }

    return (
        <>
            {open.length > 0 && (
                <Card>
                    <NameQuestion
                        key={open[0].key}
                        question={open[0]}
                        tag={
                            <Tag
                                tone="warning"
                                title={t('logbook.import.namesLeft', { count: open.length })}
                            />
                        }
                        onAnswer={(given) => answer({ [open[0].key]: given })}
                    />
                    {open.length > 1 && (
                        <Button
                            kind="outline"
                            title={t('logbook.import.bestKnown', { total: open.length })}
                            onPress={() =>
                                answer(
                                    Object.fromEntries(
                                        open.map(({ key, candidates }) => [key, candidates[0].id])
                                    )
                                )
                            }
                        />
                    )}
                    <Text type="label" color="muted">
                        {t('logbook.import.unanswered')}
                    </Text>
                </Card>
            )}
            {history.length > 0 && (
                <Button kind="plain" icon="undo" title={t('logbook.import.undo')} onPress={undo} />
            )}
        </>
    );
}
