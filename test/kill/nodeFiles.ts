// What the phone's photo folder needs of react-native-fs.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';

export { readdir, readFile, rename as moveFile, stat, unlink, writeFile } from 'node:fs/promises';
export const DocumentDirectoryPath = '.';
export const exists = async path => existsSync(path);
export const mkdir = path => fs.mkdir(path, { recursive: true });
