import type { FigureField, FormErrors, RecordForm } from '@yamashiori/core/record/form';
import type { ReactNode } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { TextField } from '../Field/TextField';
import { Column, Row } from '../Layout/Layout';
import { useLargeText } from '../Records/useLargeText';
import { stylesheet } from './style';

interface FigureFieldsProps {
    form: RecordForm;
    errors: FormErrors;
    onChange(change: Partial<RecordForm>): void;
}

export function FigureFields({ form, errors, onChange }: FigureFieldsProps) {
    const { t, format } = useWording();
    const styles = useStyles(stylesheet);
    const isStacked = useLargeText();
    const field = (name: FigureField, label: string, unit?: string) => (
        <TextField
            label={label}
            unit={unit}
            inputMode="decimal"
            maxLength={12}
            value={form[name]}
            error={errors[name] && t(`logbook.editor.${errors[name]}`)}
            onChangeText={(text) => onChange({ [name]: text })}
        />
    );
    const pair = (first: ReactNode, second: ReactNode) =>
        isStacked ? (
            <>
                {first}
                {second}
            </>
        ) : (
            <Row gap="m" style={styles.pair}>
                <Column fill>{first}</Column>
                <Column fill>{second}</Column>
            </Row>
        );
    const heightUnit = format.heightUnit.symbol;
    return (
        <Card title={t('logbook.editor.figures')}>
            {field('distance', t('common.figures.distance'), format.distanceUnit.symbol)}
            {pair(
                field('gain', t('common.figures.gain'), heightUnit),
                field('loss', t('common.figures.loss'), heightUnit)
            )}
            {pair(
                field('hours', t('logbook.editor.hours')),
                field('minutes', t('logbook.editor.minutes'))
            )}
        </Card>
    );
}
