/**
 * A model of expo-file-system 57 for `jest.mock`. As on a phone, `copy`, `text` and `bytes` are
 * asynchronous, a copy needs an existing directory and a free path, deleting an absent item throws,
 * and a content:// URI reports no size.
 */
import { TextDecoder } from 'node:util';

import { Platform } from 'react-native';

export const files = new Map();
const directories = new Set();

export const CACHE_URI = 'file:///var/app/Caches/';
export const DOCUMENTS_URI = 'file:///var/app/Documents/';

const resolveUri = (uri) => uri.replace('file:///private/', 'file:///');
const getParentUri = (uri) => uri.replace(/[^/]+\/?$/, '');
const joinUri = (base, ...names) =>
  (base.uri ?? base) + names.map((name) => encodeURI(name)).join('/');

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(CACHE_URI).add(DOCUMENTS_URI);
}

export function addFile(uri, content) {
  directories.add(getParentUri(resolveUri(uri)));
  files.set(resolveUri(uri), Buffer.from(content));
  return uri;
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(...parts);
    if (!this.uri.includes('://')) throw new Error(`uri ${this.uri} has no scheme`);
    this.name = decodeURI(this.uri.split('/').at(-1));
  }

  get exists() {
    return files.has(resolveUri(this.uri));
  }

  get size() {
    return this.uri.startsWith('content:') ? 0 : (files.get(resolveUri(this.uri))?.length ?? null);
  }

  async bytes() {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    return files.get(resolveUri(this.uri));
  }

  async text() {
    const decoder = new TextDecoder('utf-8', {
      fatal: Platform.OS === 'ios',
      ignoreBOM: true,
    });
    return decoder.decode(await this.bytes());
  }

  write(content) {
    if (!directories.has(getParentUri(this.uri))) throw new Error('The directory does not exist');
    files.set(this.uri, Buffer.from(content));
  }

  async copy(destination) {
    if (destination.exists) throw new Error(`uri ${destination.uri} already exists`);
    destination.write(await this.bytes());
  }

  delete() {
    if (!files.delete(resolveUri(this.uri))) throw new Error(`uri ${this.uri} does not exist`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(...parts).replace(/\/?$/, '/');
    this.name = this.uri.split('/').at(-2);
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`uri ${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    const isChild = (uri) => getParentUri(uri) === this.uri;
    return [
      ...[...directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((child) => child.delete());
    directories.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory(CACHE_URI),
  document: new Directory(DOCUMENTS_URI),
  join: joinUri,
};
