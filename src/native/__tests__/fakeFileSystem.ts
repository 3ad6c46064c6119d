// Replaces react-native-fs with a map from absolute path to bytes. Like iOS, it refuses to
// overwrite a file in a move or a copy, and to write into a missing directory.
import path from 'node:path';

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const TemporaryDirectoryPath = '/app/tmp';
export const MainBundlePath = '/app/Foilio.app';

export const storedFiles = new Map();
const directories = new Set();

beforeEach(() => {
  storedFiles.clear();
  directories.clear();
});

const listEntries = () => [...storedFiles.keys(), ...directories];
const isWithin = (entry, ancestor) => entry === ancestor || entry.startsWith(`${ancestor}/`);

function getBytes(filePath) {
  if (!storedFiles.has(filePath)) throw new Error(`ENOENT: ${filePath}`);
  return storedFiles.get(filePath);
}

function setBytes(filePath, bytes) {
  if (!directories.has(path.dirname(filePath))) throw new Error(`ENOENT: ${filePath}`);
  storedFiles.set(filePath, bytes);
}

export function addFile(filePath, content = '') {
  storedFiles.set(filePath, Buffer.from(content));
}

export const downloadFile = jest.fn();
export const readFileAssets = jest.fn();
export const exists = async target => listEntries().some(entry => isWithin(entry, target));
export const mkdir = async directory => void directories.add(directory);
export const stat = async filePath => ({ size: getBytes(filePath).length });
export const readFile = async (filePath, encoding) => getBytes(filePath).toString(encoding);

export async function writeFile(filePath, content, encoding) {
  setBytes(filePath, Buffer.from(content, encoding));
}

export async function appendFile(filePath, content, encoding) {
  setBytes(filePath, Buffer.concat([getBytes(filePath), Buffer.from(content, encoding)]));
}

export async function copyFile(source, destination) {
  if (storedFiles.has(destination)) throw new Error(`EEXIST: ${destination}`);
  setBytes(destination, getBytes(source));
}

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  storedFiles.delete(source);
}

export async function unlink(target) {
  if (!(await exists(target))) throw new Error(`ENOENT: ${target}`);
  for (const entry of listEntries().filter(candidate => isWithin(candidate, target))) {
    storedFiles.delete(entry);
    directories.delete(entry);
  }
}

export async function readDir(directory) {
  const names = listEntries()
    .filter(entry => entry.startsWith(`${directory}/`))
    .map(entry => path.relative(directory, entry).split('/')[0]);
  return [...new Set(names)].map(name => ({
    name,
    path: `${directory}/${name}`,
    isFile: () => storedFiles.has(`${directory}/${name}`),
  }));
}
