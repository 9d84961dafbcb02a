/** A FAT card with only a root directory: names ignore case, and contents are Latin-1 text. */
export class SdCard {
  private readonly files = new Map<string, { name: string; text: string }>();

  get usedByteCount(): number {
    return this.listFiles().reduce((sum, file) => sum + file.text.length, 0);
  }

  listFiles(): Array<{ name: string; text: string }> {
    return [...this.files.values()];
  }

  readFile(path: string): string | undefined {
    return this.files.get(getKey(path))?.text;
  }

  writeFile(path: string, text: string): void {
    this.files.set(getKey(path), { name: getFileName(path), text });
  }

  /** Returns false when the file does not exist. */
  deleteFile(path: string): boolean {
    return this.files.delete(getKey(path));
  }
}

export function getFileName(path: string): string {
  return path.replace(/^\//, '');
}

function getKey(path: string): string {
  return getFileName(path).toUpperCase();
}
