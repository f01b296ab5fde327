import { PACE } from '@yamashiori/core/plan/model';
import { parsePace, stepPace } from '@yamashiori/core/plan/typedValues';
import { paceText } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { usePersonalPaceQuery } from '../../store/stats.queries';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Chip } from '../Chip/Chip';
import { TextField } from '../Field/TextField';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';
import { usePlanEdit } from './usePlanEdit';
import { useTypedNumber } from './useTypedNumber';

export function PaceField({ paceFactor }: { paceFactor: number }) {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    const edit = usePlanEdit();
    const { data: own } = usePersonalPaceQuery();
    const pace = useTypedNumber({
        value: paceFactor,
        show: paceText,
        parse: parsePace,
        onChange: (value) => edit(() => ({ paceFactor: value })),
    });
    return (
        <Column gap="s">
            <Row style={styles.bottom}>
                <Column fill>
                    <TextField
                        label={t('planning.editor.pace')}
                        inputMode="decimal"
                        {...pace.input}
                    />
                </Column>
                <IconButton
                    icon="minus"
                    label={t('planning.editor.faster')}
                    disabled={paceFactor <= PACE.min}
                    onPress={() => pace.set(stepPace(paceFactor, -1))}
                />
                <IconButton
                    icon="plus"
                    label={t('planning.editor.slower')}
                    disabled={paceFactor >= PACE.max}
                    onPress={() => pace.set(stepPace(paceFactor, 1))}
                />
            </Row>
            {pace.refused ? (
                <Text type="small" color="danger" role="alert">
                    {t('planning.errors.pace', {
                        min: paceText(PACE.min),
                        max: paceText(PACE.max),
                    })}
                </Text>
            ) : (
                <Text type="label" color="muted">
                    {t('planning.editor.paceHint')}
                </Text>
            )}
            {own && (
                <Row>
                    <Chip
                        icon={own.factor === paceFactor ? 'check' : 'walk'}
                        title={t('planning.editor.ownPace', {
                            factor: paceText(own.factor),
                            count: own.hikes,
                        })}
                        onPress={() => pace.set(own.factor)}
                    />
                </Row>
            )}
        </Column>
    );
}
