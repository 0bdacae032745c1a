/** An in-memory expo-file-system: `files` maps each URI to its content. */
export const files = new Map<string, string | Uint8Array>();

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

export class Directory {
  uri: string;
  constructor(...segments) {
    this.uri = joinUri(segments);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export class File {
  static pickFileAsync = jest.fn();
  uri: string;
  constructor(...segments) {
    this.uri = joinUri(segments);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create() {
    files.set(this.uri, '');
  }
  write(content) {
    files.set(this.uri, content);
  }
  open(mode) {
    const content = Buffer.from(files.get(this.uri));
    const handle = {
      offset: mode === FileMode.Append ? content.length : 0,
      readBytes: (length) => content.subarray(handle.offset, handle.offset + length),
      writeBytes: (bytes) => this.write(Buffer.concat([content.subarray(0, handle.offset), bytes])),
      close() {},
    };
    return handle;
  }
  async text() {
    return files.get(this.uri);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`File does not exist: uri=${this.uri}`);
  }
  async copy(target, { overwrite = false } = {}) {
    if (!this.exists) throw new Error(`File does not exist: uri=${this.uri}`);
    if (target.exists && !overwrite) throw new Error(`Target exists: uri=${target.uri}`);
    target.write(files.get(this.uri));
  }
  async move(target, options?) {
    await this.copy(target, options);
    this.delete();
  }
}

/** From expo-file-system/legacy. */
export async function getInfoAsync(uri, { md5 }) {
  if (!files.has(uri)) return { exists: false };
  return { exists: true, md5: md5 ? `md5 of ${files.get(uri)}` : undefined };
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
  availableDiskSpace: 5000,
};
