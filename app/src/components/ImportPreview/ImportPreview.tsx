import { useState, useMemo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { NO_ANSWERS, reviewImport, type ImportAnswers } from '../../services/logbook/importReview';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { ProgressBar } from '../Feedback/ProgressBar';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { Figures } from '../Figures/Figures';
import { ListRow } from '../ListRow/ListRow';
import { Notice } from '../Notice/Notice';
import { ListScreen, Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { IncomingCard } from './IncomingCard';
import { NameQuestions } from './NameQuestions';
import { Problems } from './Problems';
import { useImport } from './useImport';

function Preview({ route, navigation }: ScreenProps<'ImportPreview'>) {
    const { t, format } = useWording();
    const dispatch = useAppDispatch();
    const batch = useImport(route.params.batchId);
    const { reading, work } = batch;
    const [answers, setAnswers] = useState(NO_ANSWERS);
    const review = useMemo(() => reading && reviewImport(reading, answers), [reading, answers]);
    const answer = <Topic extends keyof ImportAnswers>(topic: Topic, given: ImportAnswers[Topic]) =>
        setAnswers((current) => ({ ...current, [topic]: { ...current[topic], ...given } }));

    const save = useAction(async () => {
        const saved = await batch.save(review?.hikes ?? []);
        if (!saved) return;
        const [recordId, another] = saved.recordIds;
        if (another) navigation.popTo('Home', { screen: 'Records' });
        else navigation.replace('RecordDetail', { recordId });
        if (saved.drafts > 0) dispatch(upgradeOffered('records'));
        else showToast(t('logbook.import.done', { count: saved.recordIds.length }));
    });

    const title = t('logbook.import.title');
    if (work) {
        const label = t(`logbook.import.${work.task}`);
        return (
            <Screen title={title}>
                <Card title={label}>
                    <ProgressBar label={label} fraction={work.fraction} />
                    <Button kind="outline" title={t('common.cancel')} onPress={navigation.goBack} />
                </Card>
            </Screen>
        );
    }
    if (!reading || !review || batch.error) {
        return (
            <Screen title={title}>
                <Pending query={batch} />
            </Screen>
        );
    }

    const { hikes, counts, drafts, questions } = review;
    const count = counts.add + counts.merge;
    const header = (
        <>
            {hikes.length > 1 && (
                <Card>
                    <Figures
                        figures={(['add', 'merge', 'skip'] as const).map((action) => ({
                            label: t(`logbook.import.counts.${action}`),
                            value: format.number(counts[action]),
                        }))}
                    />
                </Card>
            )}
            <Problems files={reading.files} />
            {reading.files.map(
                ({ name, dateQuestion }, index) =>
                    dateQuestion && (
                        <Card
                            key={index}
                            title={t('logbook.import.whichDate', {
                                row: dateQuestion.row,
                                value: dateQuestion.value,
                            })}
                        >
                            {dateQuestion.readings.map(({ order, date }) => (
                                <ListRow
                                    key={order}
                                    icon="calendar"
                                    title={format.date(date)}
                                    onPress={() => batch.answerDateOrder(index, order)}
                                />
                            ))}
                            <Text type="label" color="muted">
                                {name}
                            </Text>
                        </Card>
                    )
            )}
            <NameQuestions questions={questions} onAnswer={(given) => answer('mountains', given)} />
            {drafts > 0 && (
                <Notice
                    icon="archive-outline"
                    message={t('logbook.import.drafts', { count: drafts })}
                />
            )}
        </>
    );
    return (
        <ListScreen
            title={title}
            header={header}
            data={hikes}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
                <IncomingCard
                    hike={item}
                    givenDate={answers.dates[item.id]}
                    onDate={(date) => answer('dates', { [item.id]: date })}
                    onMountain={(key, given) => answer('mountains', { [key]: given })}
                    onAction={(action) => answer('actions', { [item.id]: action })}
                />
            )}
            footer={
                <Button
                    title={
                        count > 0
                            ? t('logbook.import.confirm', { count })
                            : t('logbook.import.nothing')
                    }
                    disabled={count === 0}
                    onPress={save.run}
                />
            }
        />
    );
}

/** A file opened from another app may replace the batch while the screen is showing. */
export function ImportPreview(props: ScreenProps<'ImportPreview'>) {
    return <Preview key={props.route.params.batchId} {...props} />;
}
