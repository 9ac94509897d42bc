/** An in-memory replacement for the parts of expo-file-system that the device services call. */

export const contentsByUri = new Map<string, string>();
const directoryUris = new Set<string>();

export const Paths = { cache: { uri: 'file:///cache' } };

type PathSegment = string | { uri: string };

function joinSegments(segments: PathSegment[]): string {
  const uri = segments
    .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
    .join('/');
  if (segments.length > 1 && uri.startsWith('content://')) {
    throw new Error(`A path cannot be joined onto a content URI: ${uri}`);
  }
  return uri;
}

export function resetFileSystem(): void {
  contentsByUri.clear();
  directoryUris.clear();
}

export class File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  async bytes(): Promise<string> {
    const content = contentsByUri.get(this.uri);
    if (content === undefined) {
      throw new Error(`${this.uri} does not exist.`);
    }
    return content;
  }

  write(content: string): void {
    contentsByUri.set(this.uri, content);
  }

  async move(destination: File): Promise<void> {
    destination.write(await this.bytes());
    this.delete();
  }

  delete(): void {
    contentsByUri.delete(this.uri);
  }
}

export class Directory {
  static readonly pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create(): void {
    directoryUris.add(this.uri);
  }

  list(): File[] {
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  createFile(name: string): File {
    const file = new File(`${this.uri}/${name}`);
    if (contentsByUri.has(file.uri)) {
      throw new Error(`${file.uri} already exists.`);
    }
    contentsByUri.set(file.uri, '');
    return file;
  }

  delete(): void {
    if (!directoryUris.delete(this.uri)) {
      throw new Error(`${this.uri} does not exist.`);
    }
    this.list().forEach((file) => file.delete());
  }
}
