/** Short enough for every file system even at four bytes a character. */
const MAX_CHARACTERS = 56;

/** Turns a name with its extension into one that is safe on every system and in an address. */
export function safeFileName(name: string): string {
    const [, stem, extension = ''] = /^(.*?)(\.[a-z]\w{1,11})?$/is.exec(name) ?? ['', name];
    const safe = stem.replace(/[\0- \\/:*?"<>|#%[\]^`{}]+/g, '_').replace(/^[._]+|[._]+$/g, '');
    return ([...safe].slice(0, MAX_CHARACTERS).join('') || 'yamashiori') + extension;
}
