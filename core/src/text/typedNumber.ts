const NUMBER = /^-?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;
const DECIMAL_COMMA = /^(-?\d+),(\d{1,2})$/;

/**
 * A number as it is typed into a field, in either width; null if the text is anything else. Some
 * phones' keypads have only a comma, which before one or two last digits is a decimal mark.
 */
export function parseTypedNumber(text: string): number | null {
    const plain = text.normalize('NFKC').trim().replace('。', '.').replace(DECIMAL_COMMA, '$1.$2');
    return NUMBER.test(plain) ? Number(plain.replaceAll(',', '')) : null;
}
