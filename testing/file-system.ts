// Stands in for the part of expo-file-system that export uses.
export const files = new Map();
const folders = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

class Node {
  constructor(parent, name) {
    this.parent = parent;
    this.uri = `${parent.uri}/${name}`;
  }
}

export class Directory extends Node {
  get exists() {
    return folders.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error('The folder already exists');
    folders.add(this.uri);
  }

  delete() {
    if (!folders.delete(this.uri)) throw new Error('No such folder');
    for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
  }
}

export class File extends Node {
  create() {
    if (!this.parent.exists || files.has(this.uri)) throw new Error('Cannot create the file');
    files.set(this.uri, Buffer.alloc(0));
  }

  write(bytes, { append = false } = {}) {
    files.set(this.uri, Buffer.concat(append ? [files.get(this.uri), bytes] : [bytes]));
  }
}
