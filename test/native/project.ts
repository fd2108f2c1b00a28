import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { PNG } from 'pngjs';

export const ROOT = resolve(import.meta.dirname, '../..');

export const inProject = (...parts) => resolve(ROOT, ...parts);
export const readText = path => readFileSync(inProject(path), 'utf8');
export const readJson = path => JSON.parse(readText(path));
export const readPlist = path => plist.parse(readText(path));
export const readPng = path => PNG.sync.read(readFileSync(inProject(path)));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name.startsWith('uses-'),
});

/** Throws unless the file is well formed. */
export const readXml = path => xml.parse(readText(path), true);

export const FONT_FILES = readdirSync(inProject('src/assets/fonts')).filter(
  name => name.endsWith('.ttf'),
);

export const RELEASE_SETTINGS = {
  SERVER_URL: 'https://api.doorpost.test',
  TERMS_URL: 'https://doorpost.test/terms',
  PRIVACY_URL: 'https://doorpost.test/privacy',
  SUBSCRIPTION_PRODUCT_ID: 'team_monthly',
};

/** Runs a program in the project's folder and gives what it printed. */
export async function run(program, args, env = {}) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: undefined, ...env },
  });
  return stdout;
}

export const runReactNative = (args, env) =>
  run(inProject('node_modules/.bin/react-native'), args, env);
