import { useNavigation } from '@react-navigation/native';
import type { Course } from '@yamashiori/core/course/model';
import { useState } from 'react';
import type { OutsideFile } from '../../interfaces/documents';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { GpxChoice } from '../../services/trails/gpxCourses.service';
import { Button } from '../Button/Button';
import { ProgressBar } from '../Feedback/ProgressBar';
import { useAction } from '../Feedback/useAction';
import { ListRow } from '../ListRow/ListRow';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { GpxPreview } from './GpxPreview';
import { useGpxChoices } from './useGpxChoices';

interface GpxSheetProps {
    file: OutsideFile;
    onClose(): void;
    /** Offers the logbook too, for a file that came without a purpose. */
    onAddToLogbook?(): void;
}

function ChoiceRow({ choice, onPress }: { choice: GpxChoice; onPress(): void }) {
    const { t, format } = useWording();
    const { name, part, distanceM } = choice;
    const which =
        part === 'joined' ? t('trails.gpx.joined') : part && t('trails.gpx.part', { part });
    const detail = [which, format.distance(distanceM)].filter(Boolean).join(' · ');
    return <ListRow icon="map-marker-path" title={name} detail={detail} onPress={onPress} />;
}

/** Shows what a GPX file holds. Nothing changes until the hiker plans with it. */
export function GpxSheet({ file, onClose, onAddToLogbook }: GpxSheetProps) {
    const { t, explain } = useWording();
    const { navigate } = useNavigation();
    const { draftPlan } = useServices();
    const { fraction, choices, onlyCourse, error } = useGpxChoices(file);
    const [picked, setPicked] = useState<Course | null>(null);
    const course = onlyCourse ?? picked;
    const action = useAction((work: () => Promise<void>) => work(), { inline: true });
    const failure = error ? explain(error) : action.failure;

    async function plan(chosen: Course) {
        await draftPlan.begin(chosen);
        onClose();
        navigate('PlanEditor');
    }

    return (
        <Sheet title={t('trails.gpx.title')} onClose={onClose}>
            <Text type="small" color="muted" numberOfLines={2}>
                {file.name}
            </Text>
            {failure && <Notice tone="danger" message={failure} />}
            {!choices && !error && (
                <ProgressBar fraction={fraction} label={t('trails.gpx.reading')} />
            )}
            {course && <GpxPreview course={course} />}
            {course && (
                <Button
                    icon="map-marker-path"
                    title={t('trails.gpx.plan')}
                    busy={action.busy}
                    onPress={() => action.run(() => plan(course))}
                />
            )}
            {!course && choices && <Text>{t('trails.gpx.several')}</Text>}
            {!course &&
                choices?.map((choice, index) => (
                    <ChoiceRow
                        key={index}
                        choice={choice}
                        onPress={() => action.run(async () => setPicked(await choice.course()))}
                    />
                ))}
            {onAddToLogbook && !error && (
                <Button
                    kind="outline"
                    icon="notebook-outline"
                    title={t('trails.gpx.log')}
                    onPress={onAddToLogbook}
                />
            )}
            {picked && (
                <Button
                    kind="plain"
                    title={t('trails.gpx.other')}
                    onPress={() => setPicked(null)}
                />
            )}
        </Sheet>
    );
}
