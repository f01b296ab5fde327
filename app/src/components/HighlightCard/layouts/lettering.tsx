import type { HikeRecord } from '@yamashiori/core/record/model';
import type { PropsWithChildren } from 'react';
import { Text, View } from 'react-native';
import { cardFigures, summitsByHeight } from '../../../locales/highlights';
import { useWording } from '../../../providers/WordingProvider';
import { pictureColors as colors } from '../../../theme/pictureColors';
import { fonts } from '../../../theme/tokens';
import { Emblem } from './drawings';
import { styles } from './style';

const INKS = {
    onDark: { main: colors.light, soft: colors.mist, accent: colors.mint },
    onPaper: { main: colors.deep, soft: colors.deepRaised, accent: colors.teal },
};

interface LetteringProps {
    size: number;
    color: string;
    weight?: keyof typeof fonts;
    lines?: number;
}

/** Text at its designed size: a card looks the same whatever the hiker's text setting. */
export function Lettering({
    size,
    color,
    weight = 'bold',
    lines,
    children,
}: PropsWithChildren<LetteringProps>) {
    const style = { color, fontFamily: fonts[weight], fontSize: size, lineHeight: size * 1.35 };
    return (
        <Text allowFontScaling={false} numberOfLines={lines} style={style}>
            {children}
        </Text>
    );
}

interface BlockProps {
    record: HikeRecord;
    ink: keyof typeof INKS;
}

const LEAST_TITLE_SIZE = 16;
const LATIN_EMS = 0.62;

/** The date, the title as large as fits `width`, and the highest summit's height. */
export function Headline({
    record,
    ink,
    width,
    size,
}: BlockProps & { width: number; size: number }) {
    const { format, names } = useWording();
    const { main, accent } = INKS[ink];
    const title = names.record(record);
    const ems = [...title].reduce((sum, each) => sum + (each < '\u2000' ? LATIN_EMS : 1.02), 0);
    const onOneLine = Math.min(size, width / ems);
    const onTwoLines = Math.min(size * 0.6, (width * 1.5) / ems);
    const [top] = summitsByHeight(record);
    const topName = top && names.mountain(top) !== title ? `${names.mountain(top)} ` : '';
    return (
        <View style={{ width }}>
            <Lettering
                size={Math.max(LEAST_TITLE_SIZE, onOneLine, onTwoLines)}
                color={main}
                weight="extraBold"
                lines={2}
            >
                {title}
            </Lettering>
            <Lettering size={12} color={accent} lines={1}>
                {format.date(record.date)}
                {top?.elevationM ? ` · ${topName}${format.height(top.elevationM)}` : ''}
            </Lettering>
        </View>
    );
}

/** The hike's figures, with the app's mark beside them. */
export function Footline({ record, ink }: BlockProps) {
    const wording = useWording();
    const { main, soft, accent } = INKS[ink];
    return (
        <View style={styles.row}>
            <View style={styles.figures}>
                {cardFigures(record, wording).map(({ label, value }) => {
                    const [amount, unit] = value.split(/\s/);
                    return (
                        <View key={label}>
                            <Lettering size={9} color={soft}>
                                {label}
                            </Lettering>
                            <Lettering size={20} color={main} weight="extraBold">
                                {amount}
                                {unit && <Text style={styles.unit}> {unit}</Text>}
                            </Lettering>
                        </View>
                    );
                })}
            </View>
            <View style={styles.brand}>
                <Emblem color={accent} />
                <Lettering size={9} color={soft}>
                    {wording.t('common.appName')}
                </Lettering>
            </View>
        </View>
    );
}
