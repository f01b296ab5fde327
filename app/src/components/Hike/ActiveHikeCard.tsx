import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useWording } from '../../providers/WordingProvider';
import { useHikeQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Figures } from '../Figures/Figures';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { figuresSoFar } from './hikeFigures';
import { StatusPill } from './StatusPill';

/** The way back to a hike under way. With none, it shows nothing. */
export function ActiveHikeCard() {
    const navigation = useNavigation();
    const wording = useWording();
    const { t } = wording;
    const hike = useHikeQuery(undefined, { skip: !useIsFocused() }).data;
    if (!hike) return null;
    return (
        <Card>
            <Row wrap spread>
                <Column>
                    <Text type="tag" color="accent">
                        {t('hike.underWay')}
                    </Text>
                    <Text type="heading">{hike.title}</Text>
                </Column>
                <StatusPill hike={hike} />
            </Row>
            <Figures figures={figuresSoFar(wording, hike)} />
            <Button
                gloved
                icon="hiking"
                title={t('hike.open')}
                onPress={() => navigation.navigate('Hike')}
            />
        </Card>
    );
}
