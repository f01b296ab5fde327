import type { ImportAction } from '@yamashiori/core/record/importPlan';
import { japanDate } from '@yamashiori/core/time/japanTime';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ReviewedHike } from '../../services/logbook/importReview';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ChipChoice } from '../Chip/Chip';
import { DateTimeField } from '../Field/DateTimeField';
import { Notice } from '../Notice/Notice';
import { HikeSummary } from '../Records/HikeSummary';
import { Text } from '../Text/Text';
import { TakenMountain } from './TakenMountain';

interface IncomingCardProps {
    hike: ReviewedHike;
    /** The date that the hiker gave a track without times. */
    givenDate: string | undefined;
    onDate(date: string): void;
    onAction(action: ImportAction): void;
    onMountain(questionKey: string, answer: string): void;
}

export function IncomingCard({ hike, givenDate, onDate, onAction, onMountain }: IncomingCardProps) {
    const { t, names } = useWording();
    const { clock } = useServices().adapters;
    const { facts, twin, isDuplicate, row, fileName } = hike;
    const actions: ImportAction[] =
        twin && !isDuplicate ? ['merge', 'add', 'skip'] : ['add', 'skip'];
    const isInLogbook = isDuplicate && twin?.isStored;
    const origin = [fileName, row !== null && t('logbook.import.rows', { count: 1, rows: row })];
    const remarks = {
        notListed: hike.named.filter(({ candidates }) => candidates.length === 0),
        turnedBack: hike.named.filter(({ summited }) => !summited),
    };
    return (
        <Card testID="incoming">
            <HikeSummary facts={facts} outline={hike.outline} />
            {hike.questions.map((question, index) => (
                <TakenMountain
                    key={index}
                    question={question}
                    onAnswer={(answer) => onMountain(question.key, answer)}
                />
            ))}
            {(['notListed', 'turnedBack'] as const).map(
                (remark) =>
                    remarks[remark].length > 0 && (
                        <Text key={remark} type="small" color="muted">
                            {t(`logbook.import.${remark}`, {
                                names: names.list(remarks[remark].map(({ name }) => name)),
                            })}
                        </Text>
                    )
            )}
            {hike.isFuture && <Notice tone="warning" message={t('logbook.import.future')} />}
            {isInLogbook && <Notice icon="check" message={t('logbook.import.duplicate')} />}
            {twin && !isInLogbook && (
                <Notice
                    icon="call-merge"
                    message={t('logbook.import.sameAs', { name: names.record(twin.facts) })}
                />
            )}
            {givenDate !== undefined && (
                <DateTimeField
                    mode="date"
                    label={t('logbook.editor.date')}
                    value={givenDate}
                    onChange={onDate}
                />
            )}
            {facts.date === null ? (
                <Notice tone="warning" message={t('logbook.import.undated')}>
                    <Button
                        kind="outline"
                        title={t('logbook.import.setDate')}
                        onPress={() => onDate(japanDate(clock.now()))}
                    />
                </Notice>
            ) : (
                <ChipChoice
                    label={t('logbook.import.actionFor', { name: names.record(facts) })}
                    options={actions.map((value) => ({
                        value,
                        title: t(
                            `logbook.import.actions.${twin && value === 'add' ? 'separate' : value}`
                        ),
                    }))}
                    value={hike.action}
                    onChange={onAction}
                />
            )}
            <Text type="label" color="muted">
                {origin.filter(Boolean).join(' · ')}
            </Text>
        </Card>
    );
}
