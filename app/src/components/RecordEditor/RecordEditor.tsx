import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import { formOf, readForm, type RecordForm } from '@yamashiori/core/record/form';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { Refusal } from '@yamashiori/core/refusal';
import { japanDate } from '@yamashiori/core/time/japanTime';
import { useState, useEffect } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { DateTimeField } from '../Field/DateTimeField';
import { TextField } from '../Field/TextField';
import { WithRecord } from '../RecordDetail/WithRecord';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { FigureFields } from './FigureFields';
import { LeaveGuard } from '../Sheet/LeaveGuard';
import { MountainsEditor } from './MountainsEditor';

interface EditorProps extends Pick<ScreenProps<'RecordEditor'>, 'navigation'> {
    record?: HikeRecord;
    /** The figures are the track's, and change only by trimming it. */
    isMeasured?: boolean;
}

function Editor({ record, isMeasured, navigation }: EditorProps) {
    const { t, format, names } = useWording();
    const { recordEdits, adapters } = useServices();
    const dispatch = useAppDispatch();
    const units = { distanceM: format.distanceUnit.metres, heightM: format.heightUnit.metres };
    const today = japanDate(adapters.clock.now());
    const [initial] = useState(() => formOf(record ?? { ...UNKNOWN_FACTS, date: today }, units));
    const [form, setForm] = useState(initial);
    const [tried, setTried] = useState(false);
    const [savedId, setSavedId] = useState<string | null>(null);
    const edit = (change: Partial<RecordForm>) => setForm((current) => ({ ...current, ...change }));
    const { change, errors } = readForm(form, initial, units, today);
    const isNew = !record;
    const isUnnamed = isNew && !change.name && form.mountains.length === 0;

    const save = useAction(async () => {
        setTried(true);
        if (isUnnamed || Object.keys(errors).length > 0) {
            throw new Refusal('logbook.editor.notSaved');
        }
        const saved = await (record
            ? recordEdits.edit(record, change)
            : recordEdits.enter({ ...change, date: form.date }));
        if (isNew && saved.state === 'draft') dispatch(upgradeOffered('records'));
        setSavedId(saved.id);
    });

    // Only once the guard has been lifted.
    useEffect(() => {
        if (savedId === null) return;
        if (isNew) navigation.replace('RecordDetail', { recordId: savedId });
        else navigation.goBack();
    }, [savedId, isNew, navigation]);

    return (
        <Screen
            title={t(isNew ? 'logbook.editor.newTitle' : 'logbook.editor.title')}
            footer={<Button title={t('common.save')} busy={save.busy} onPress={save.run} />}
        >
            <Card>
                <DateTimeField
                    mode="date"
                    label={t('logbook.editor.date')}
                    value={form.date}
                    onChange={(date) => edit({ date })}
                />
                {errors.date && (
                    <Text type="small" color="danger" role="alert">
                        {t(`logbook.editor.${errors.date}`)}
                    </Text>
                )}
                <TextField
                    label={t('logbook.editor.name')}
                    placeholder={names.list(form.mountains.map(names.mountain))}
                    value={form.name}
                    error={tried && isUnnamed ? t('logbook.editor.unnamed') : null}
                    onChangeText={(name) => edit({ name })}
                />
            </Card>
            <MountainsEditor
                recordId={record?.id}
                mountains={form.mountains}
                onChange={(mountains) => edit({ mountains })}
            />
            {!isMeasured && (
                <FigureFields form={form} errors={tried ? errors : {}} onChange={edit} />
            )}
            <Card>
                <TextField
                    multiline
                    label={t('logbook.editor.note')}
                    value={form.note}
                    onChangeText={(note) => edit({ note })}
                />
            </Card>
            <LeaveGuard unsaved={savedId === null && Object.keys(change).length > 0} />
        </Screen>
    );
}

export function RecordEditor({ route, navigation }: ScreenProps<'RecordEditor'>) {
    const recordId = route.params?.recordId;
    if (recordId === undefined) return <Editor navigation={navigation} />;
    return (
        <WithRecord recordId={recordId}>
            {(record, track) => (
                <Editor
                    record={record}
                    isMeasured={track.length > 0 && record.source !== 'photo'}
                    navigation={navigation}
                />
            )}
        </WithRecord>
    );
}
