/** The part of expo-file-system that the adapters use, in memory. It refuses what a phone refuses. */
export const disk = new Map<string, number[] | 'folder'>();

type Part = string | Entry;

const join = (...parts: Part[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

function put(uri: string, content: number[] | 'folder', overwrite = false) {
    if (disk.get(parentOf(uri)) !== 'folder') throw new Error(`No folder for ${uri}`);
    if (disk.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
    disk.set(uri, content);
}

class Entry {
    uri: string;
    constructor(...parts: Part[]) {
        this.uri = join(...parts);
    }
    get name() {
        return this.uri.slice(this.uri.lastIndexOf('/') + 1);
    }
    get parentDirectory() {
        return new Directory(parentOf(this.uri));
    }
    get exists() {
        const content = disk.get(this.uri);
        return this instanceof Directory ? content === 'folder' : Array.isArray(content);
    }
    delete() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
    }
}

class Directory extends Entry {
    create({ intermediates = false, idempotent = false } = {}) {
        const parent = this.parentDirectory;
        if (intermediates && !parent.exists) parent.create({ intermediates });
        put(this.uri, 'folder', idempotent);
    }
    list() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        return [...disk]
            .filter(([uri]) => parentOf(uri) === this.uri)
            .map(([uri, content]) => (content === 'folder' ? new Directory(uri) : new File(uri)));
    }
}

class File extends Entry {
    private content() {
        const content = disk.get(this.uri);
        if (!Array.isArray(content)) throw new Error(`${this.uri} is not a file`);
        return content;
    }
    get size() {
        return this.exists ? this.content().length : null;
    }
    create({ overwrite = false } = {}) {
        put(this.uri, [], overwrite);
    }
    write(bytes: Uint8Array) {
        put(this.uri, [...bytes], true);
    }
    async bytes() {
        return Uint8Array.from(this.content());
    }
    async copy(to: File, { overwrite = false } = {}) {
        put(to.uri, [...this.content()], overwrite);
    }
    async move(to: File, options = {}) {
        await this.copy(to, options);
        this.delete();
        this.uri = to.uri;
    }
    open() {
        const content = this.content();
        let offset = 0;
        return {
            readBytes: (length: number) =>
                Uint8Array.from(content.slice(offset, (offset += length))),
            writeBytes: (bytes: Uint8Array) => bytes.forEach((byte) => (content[offset++] = byte)),
            close() {},
        };
    }
}

const info = (uri: string) => ({ exists: disk.has(uri), isDirectory: disk.get(uri) === 'folder' });

/** @public Tests reach this through `jest.mock`. */
export const fileSystem = {
    File,
    Directory,
    FileMode: {},
    Paths: { document: new Directory('file:///documents'), join, info },
};
