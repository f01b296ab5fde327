import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ReadFile } from '../../services/logbook/readFiles';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

const SHOWN_AT_FIRST = 4;
const MOST_SHOWN = 500;

/** The files and rows that will not be imported, each with its cause. */
export function Problems({ files }: { files: ReadFile[] }) {
    const { t, explain } = useWording();
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    const problems = files.flatMap(({ name, problems: own }) =>
        own.map((problem, index) => ({ heading: index === 0 ? `${name}\n` : '', problem }))
    );
    if (problems.length === 0) return null;
    const lines = problems
        .slice(0, shown)
        .map(({ heading, problem }) => heading + explain(problem));
    return (
        <Notice tone="danger" title={t('logbook.import.problems')} message={lines.join('\n')}>
            {shown < Math.min(problems.length, MOST_SHOWN) && (
                <Button
                    kind="outline"
                    title={t('logbook.import.showAll', { total: problems.length })}
                    onPress={() => setShown(MOST_SHOWN)}
                />
            )}
        </Notice>
    );
}
